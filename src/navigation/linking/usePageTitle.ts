import type { DocumentTitleOptions } from '@react-navigation/native';
import { useState } from 'react';

import { translator } from '../../locales/translator';

function createTitleOptions(): DocumentTitleOptions {
  let pageTitle: string = translator.t('common.appName');
  return {
    formatter(options) {
      // A sheet has no title option, and keeps the title of the screen under it.
      if (options?.title) pageTitle = translator.t('browser.pageTitle', { title: options.title });
      return pageTitle;
    },
  };
}

/** Returns the `documentTitle` options of a navigation container. */
export function usePageTitle(): DocumentTitleOptions {
  return useState(createTitleOptions)[0];
}
