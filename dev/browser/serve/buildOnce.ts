import webpack from 'webpack';
import {
  outputFolder,
  webpackConfig,
  type BrowserBuild,
} from './webpackConfig';

/** Writes the build to disk and resolves with its folder. */
export function buildOnce(build: BrowserBuild): Promise<string> {
  return new Promise((resolve, reject) => {
    webpack(webpackConfig(build), (error, stats) => {
      if (error || stats?.hasErrors()) {
        reject(error ?? new Error(stats?.toString('errors-only')));
      } else {
        resolve(outputFolder(build.name));
      }
    });
  });
}
