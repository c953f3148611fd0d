import { lazy } from 'react';
import { ScreenBoundary } from '../ScreenBoundary.js';

// The camera, image and audio code is fetched when a thread is first opened.
const Conversation = lazy(async () => ({ default: (await import('./Conversation.js')).Conversation }));

/** A link's messages and the way to write one. It fills its parent. */
export function MessageThread({ linkId }) {
  return (
    <ScreenBoundary>
      <Conversation key={linkId} linkId={linkId} />
    </ScreenBoundary>
  );
}
