export { createChordProText } from './chordPro';
export { createDocx, DOCX_MIME_TYPE } from './docx/createDocx';
export { createChartHtml } from './html/chartHtml';
export { createStageListHtml } from './html/stageListHtml';
export { getPageSize, PAGE_MARGIN } from './pageSize';
export type * from './types';
