import { getCurrencies } from 'react-native-localize';
import { v4 as generateUuid } from 'uuid';
import type { Services } from '../src/services/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserStorage } from './browserStorage';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

/** Sharing downloads the file or message. Haptics and keep-awake do nothing. */
export function createBrowserServices(query: URLSearchParams): Services {
  const contentsByPath = new Map<string, string>();
  return {
    storage: createBrowserStorage(query.get('scenario'), query.get('storage')),
    files: {
      async writeCacheFile(fileName, content) {
        contentsByPath.set(fileName, content);
        return fileName;
      },
    },
    sharing: {
      async shareCsvFile(path) {
        downloadFile(new File([contentsByPath.get(path) ?? ''], path, { type: 'text/csv' }));
      },
      async shareMessage(message) {
        downloadFile(new File([message], 'message.txt', { type: 'text/plain' }));
      },
    },
    haptics: { triggerTick() {} },
    keepAwake: { activate() {}, deactivate() {} },
    locale: {
      getLocales: () =>
        navigator.languages.map(tag => {
          const { language, region = '' } = new Intl.Locale(tag);
          return { languageCode: language, regionCode: region };
        }),
      getCurrencies,
    },
    datePicker: { kind: 'inline', Picker: BrowserDatePicker },
    getCurrentTime: () => new Date(),
    generateId: generateUuid,
  };
}
