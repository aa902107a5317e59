const fs = require('node:fs');
const path = require('node:path');

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const FONT_FILE_NAMES = fs.readdirSync(FONT_DIRECTORY).filter(name => name.endsWith('.ttf'));

function renderPage() {
  const fontFaces = FONT_FILE_NAMES.map(
    name => `@font-face { font-family: ${path.parse(name).name}; src: url(/preview/${name}); }`,
  );
  return fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('/* FONT_FACES */', fontFaces.join('\n'))
    .replace('API_PORT', process.env.API_PORT ?? '8000');
}

/** Serves the preview's page and fonts. */
function servePreview(request, response, next) {
  const { pathname } = new URL(request.url, 'http://localhost');
  const fontFileName = FONT_FILE_NAMES.find(name => pathname === `/preview/${name}`);
  if (pathname === '/preview') {
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(renderPage());
  } else if (fontFileName) {
    response.writeHead(200, { 'Content-Type': 'font/ttf' });
    fs.createReadStream(path.join(FONT_DIRECTORY, fontFileName)).pipe(response);
  } else {
    next();
  }
}

module.exports = { servePreview };
