import { createCryptography } from '../../../src/infrastructure/calls/cryptography';
import { BrowserVideoView } from './BrowserVideoView';
import { createBrowserCallAudio } from './callAudio';
import { createBrowserCallMedia, type CallMediaOptions } from './callMedia';

export function createBrowserCallAdapters(options: CallMediaOptions) {
  return {
    callMedia: createBrowserCallMedia(options),
    callAudio: createBrowserCallAudio(),
    cryptography: createCryptography(crypto),
    VideoView: BrowserVideoView,
  };
}
