import type { VideoStream } from './callMedia';
import type { UploadableFile } from './files';

export type CaptureSnapshot = () => Promise<UploadableFile>;

/** The view fills its parent and crops the video to cover it. */
export interface VideoViewProps {
  stream: VideoStream;
  accessibilityLabel?: string;
  isMirrored?: boolean;
  /** Draws above another video view, which Android does not infer from the view order. */
  isOverlay?: boolean;
  /** While the view stays mounted, `captureSnapshot` encodes its current frame as a JPEG. */
  onFirstFrame?(captureSnapshot: CaptureSnapshot): void;
}
