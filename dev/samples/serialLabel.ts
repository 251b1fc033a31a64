import { once } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

// Without the binary, zxing-wasm downloads it from a CDN.
const loadBarcodeWriter = once(async () => {
  const binary = await readFile(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(binary).buffer } });
});

/** An SVG equipment label with `serial` as a Code 128 barcode, for the simulated camera. */
export async function drawSerialLabel(serial: string): Promise<string> {
  await loadBarcodeWriter();
  const { svg } = await writeBarcode(serial, { format: 'Code128', scale: 4 });
  const barcodeUrl = `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="756" height="400" font-family="monospace">
    <rect width="756" height="400" rx="20" fill="white"/>
    <text x="378" y="70" font-size="32" text-anchor="middle">SATELLITE USER TERMINAL</text>
    <image x="28" y="100" width="700" height="200" href="${barcodeUrl}"/>
    <text x="378" y="358" font-size="40" text-anchor="middle">S/N ${serial}</text>
  </svg>`;
}
