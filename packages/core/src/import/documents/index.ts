export { convertOcrPagesToChart } from './convertOcrPages';
export { convertPagesToChart, convertPagesToCharts } from './convertPages';
export { convertDocxToCharts, DOCX_DOCUMENT_PATH } from './docx/convertDocx';
export type { DocumentChart, PositionedPage, PositionedWord } from './types';
