import {Skia} from '@shopify/react-native-skia';
import {toByteArray} from 'base64-js';

/** On a phone `Data.fromBase64` is native code. The web version calls a function for each byte. */
export function matchPhoneDecoding(): void {
  Skia.Data.fromBase64 = base64 => Skia.Data.fromBytes(toByteArray(base64));
}
