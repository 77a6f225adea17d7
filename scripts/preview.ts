import {serveDevelopmentPreview, serveReleasePreview} from './previewServer';

const port = Number(process.env.PORT ?? 8081);

if (process.argv.includes('--release')) {
  serveReleasePreview(port);
} else {
  serveDevelopmentPreview(port);
}
