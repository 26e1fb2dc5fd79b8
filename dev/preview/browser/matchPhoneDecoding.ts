import {Skia} from '@shopify/react-native-skia';
import {toByteArray} from 'base64-js';

const TWO_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAYAAAD0In+KAAAAD0lEQVR4nGNkYGBoAGIGAAKSAIJbssn7AAAAAElFTkSuQmCC';

/** On a phone, decoding base64 and PNG is native code. */
export function matchPhoneDecoding(): void {
  // The web version calls a function for each byte.
  Skia.Data.fromBase64 = base64 => Skia.Data.fromBytes(toByteArray(base64));
  // WebAssembly compiles a function on its first call, which would delay the first map frame.
  Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(TWO_PIXEL_PNG))?.dispose();
}
