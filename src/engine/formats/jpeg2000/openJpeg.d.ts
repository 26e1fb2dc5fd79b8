declare module '@cornerstonejs/codec-openjpeg/decodewasmjs' {
  export interface J2KDecoder {
    getEncodedBuffer(length: number): Uint8Array;
    decodeSubResolution(reductionCount: number, layerCount: number): void;
    /** A view of the module's memory. */
    getDecodedBuffer(): Uint8Array;
    delete(): void;
  }

  export interface OpenJpeg {
    J2KDecoder: new () => J2KDecoder;
  }

  export default function createOpenJpeg(options: {
    wasmBinary: Uint8Array;
    print(line: string): void;
  }): Promise<OpenJpeg>;
}
