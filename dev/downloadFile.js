/** Saves a JSON file through the browser, which stands in for a phone's share sheet. */
export function downloadFile({ fileName, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
