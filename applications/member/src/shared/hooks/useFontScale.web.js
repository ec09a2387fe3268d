import { useState } from 'react';

const browserFontScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useFontScale = () => useState(browserFontScale)[0];
