import { readPieces } from './readPieces';

export const chooseFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files[0] ?? null);
    input.click();
  });

export function readFile(file, onText) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const source = {
    size: file.size,
    read: (start, length) => file.slice(start, start + length).arrayBuffer(),
    decode: (bytes) => decoder.decode(bytes, { stream: true }),
  };
  return readPieces(source, onText);
}
