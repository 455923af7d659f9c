async function* serializePages(pages) {
  let separator = '';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map((row) => JSON.stringify(row)).join();
    separator = ',';
  }
  yield ']';
}

async function* serializeObject(object) {
  let separator = '';
  yield '{';
  for (const [key, value] of Object.entries(object)) {
    yield `${separator}${JSON.stringify(key)}:`;
    yield* serializeExport(value);
    separator = ',';
  }
  yield '}';
}

/** Yields `value` as JSON text, in which each result of `iteratePages` is one array. */
export async function* serializeExport(value) {
  if (value?.[Symbol.asyncIterator]) yield* serializePages(value);
  else if (value?.constructor === Object) yield* serializeObject(value);
  else yield JSON.stringify(value ?? null);
}
