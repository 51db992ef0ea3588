import { createServer } from 'node:http';

import express from 'express';

import { buildFollowPage, buildPreview, buildServer } from '../../dev/scripts/builds';
import { PREVIEW_BUILD_DIRECTORY } from '../../dev/scripts/paths';
import { listenOnFreePort } from '../../dev/scripts/ports';

/** Builds once and serves the preview. Workers inherit the variables that are set here. */
export default async function setUpRun() {
  process.env.SERVER_BINARY = buildServer();
  buildFollowPage();
  if (!process.env.SKIP_PREVIEW_BUILD) buildPreview();

  const server = createServer(
    express()
      .use(express.static(PREVIEW_BUILD_DIRECTORY, { dotfiles: 'allow' }))
      .use((_request, response) =>
        response.sendFile('index.html', { root: PREVIEW_BUILD_DIRECTORY }),
      ),
  );
  process.env.PREVIEW_URL = `http://127.0.0.1:${await listenOnFreePort(server)}`;
  return () => void server.close();
}
