import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createApiClient } from '@/api/client';

import { createAuthService } from './auth';
import { filePicker } from './files/filePicker';
import { fileStorage } from './files/fileStorage';
import { photos } from './files/photos';
import { loopPlayer } from './loopPlayer';
import { network } from './network';
import { createPdfService } from './pdf/pdfService';
import { sendPdfRequest } from './pdf/pdfTransport';
import { secureStorage } from './secureStorage';
import { printing } from './sharing/printing';
import { sharing } from './sharing/sharing';
import { databaseFiles } from './sqlite/databaseFiles';
import { databaseLock } from './sqlite/databaseLock';
import { openSqlite } from './sqlite/openSqlite';
import { createFileTransfers } from './transfers/fileTransfers';
import type { Services } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

export function createServices(options: Pick<Services, 'apiUrl' | 'reporting'>): Services {
  const apiUrl = new URL(options.apiUrl).origin;
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    apiUrl,
    http,
    network,
    auth: createAuthService(createApiClient(http)),
    secureStorage,
    databaseFiles,
    databaseLock,
    openSqlite,
    fileStorage,
    filePicker,
    fileTransfers: createFileTransfers(http, fileStorage),
    photos,
    pdf: createPdfService(fileStorage, sendPdfRequest),
    sharing,
    printing,
    loopPlayer,
    reporting: options.reporting,
    getRegionCode: () => getLocales()[0].regionCode,
    createId: randomUUID,
  };
}
