import { exportPreview } from './previewExport.ts';

export default exportPreview;
