/** Texts that several screens show. */
export const INTERNET_REQUIRED_MESSAGE = 'Internet connection required';
export const LOW_ACCURACY_MESSAGE = 'Low GPS accuracy';
export const STREET_DATA_CREDIT = '© OpenStreetMap contributors';
