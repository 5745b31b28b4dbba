declare module 'zengin-code' {
  export interface ZenginRecord {
    code: string;
    /** Without a trailing 銀行 or 支店. */
    name: string;
    /** Full-width katakana. */
    kana: string;
    roma: string;
  }

  const banksByCode: Record<string, ZenginRecord & { branches: Record<string, ZenginRecord> }>;
  export default banksByCode;
}
