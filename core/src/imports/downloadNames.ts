export const TEMPLATE_FILE_NAME = 'gareichi-template.csv';
export const FAILED_ROWS_FILE_NAME = 'gareichi-failed-rows.csv';
