/** PDF.js requires these two, which the web view lacks before iOS 17.4. */

function defineIfMissing(target: object, name: string, value: unknown): void {
  if (name in target) return;
  Object.defineProperty(target, name, { value, configurable: true, writable: true });
}

function createResolvers(): object {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { ...resolvers, promise };
}

function copyToFixedLength(this: ArrayBuffer, byteLength = this.byteLength): ArrayBuffer {
  const copy = new Uint8Array(byteLength);
  copy.set(new Uint8Array(this).subarray(0, byteLength));
  return copy.buffer;
}

defineIfMissing(Promise, 'withResolvers', createResolvers);
defineIfMissing(ArrayBuffer.prototype, 'transferToFixedLength', copyToFixedLength);
