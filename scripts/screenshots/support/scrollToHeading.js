export function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}
