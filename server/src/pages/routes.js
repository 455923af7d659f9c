import { readFile } from 'node:fs/promises';

const ASSET_CACHE_CONTROL = 'public, max-age=86400';

const ASSETS = [
  { name: 'page.css', type: 'text/css', url: import.meta.resolve('./page.css') },
  { name: 'shore.svg', type: 'image/svg+xml', url: import.meta.resolve('./shore.svg') },
  {
    name: 'newsreader-500.ttf',
    type: 'font/ttf',
    url: import.meta.resolve('@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf'),
  },
  {
    name: 'figtree-400.ttf',
    type: 'font/ttf',
    url: import.meta.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  },
  {
    name: 'figtree-600.ttf',
    type: 'font/ttf',
    url: import.meta.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  },
];

/** Serves the styles and fonts of the public pages, so that no third party sees a visit. */
export async function registerPageAssetRoutes(app) {
  for (const { name, type, url } of ASSETS) {
    const content = await readFile(new URL(url));
    app.get(
      `/pages/${name}`,
      { config: { isPublic: true }, schema: { hide: true } },
      (request, reply) =>
        reply.type(type).header('cache-control', ASSET_CACHE_CONTROL).send(content),
    );
  }
}
