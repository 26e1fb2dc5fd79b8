import {BlobPool} from '../../src/engine/database/BlobPool';

test('copies keep their bytes while further blobs fill many buffers', () => {
  const blobs = Array.from({length: 600}, (_, index) => Buffer.alloc(index * 9, index));
  const pool = new BlobPool();

  const copies = blobs.map(blob => pool.copyBlob(blob));

  expect(copies.every((copy, index) => blobs[index].equals(copy))).toBe(true);
});
