// The Android half of react-native-blob-util, after its Java source. Its JavaScript runs unchanged.
import { NativeModules } from 'react-native';
import { sendLoopbackRequest } from './loopbackRequest';

async function fetchBlob(options, taskId, method, url, allHeaders, body, callback) {
  const { 'RNFB-Response': responseFormat, ...headers } = allHeaders;
  try {
    if (!options.wifiOnly) {
      throw new Error(`Failed to connect to ${url} over mobile data`);
    }
    if (method !== 'GET' && (!headers['Content-Type'] || body === undefined)) {
      throw new Error(`${method} needs a Content-Type header and a body`);
    }
    const response = await sendLoopbackRequest(url, { method, headers, body });
    if (responseFormat === 'base64') {
      const info = { status: response.status, headers: response.headers };
      callback(null, 'base64', response.body.toString('base64'), info);
    } else {
      callback(null, 'utf8', response.body.toString());
    }
  } catch (error) {
    callback(error.message, null, null);
  }
}

export const fakeBlobUtilModule = {
  fetchBlob: jest.fn(fetchBlob),
  fetchBlobForm: jest.fn(),
  cancelRequest: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  unlink: (path, callback) => callback(null),
  getConstants: () => ({ CacheDir: '/app/cache', DocumentDir: '/app/documents' }),
};

NativeModules.ReactNativeBlobUtil = fakeBlobUtilModule;
