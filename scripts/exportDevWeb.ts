import { runScript } from './support/runScript';
import { exportWebBuild } from './support/webBuild';

// Unminified, so that a page error in an end-to-end test has a readable stack trace.
void runScript(() => exportWebBuild('dev', '--no-minify'));
