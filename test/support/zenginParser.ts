// The published 総合振込 layout: each field's width in bytes, in order.
// prettier-ignore
const LAYOUTS = {
  header: {
    recordKind: 1, fileType: 2, encoding: 1, clientCode: 10, clientName: 40, transferDate: 4,
    bankCode: 4, bankName: 15, branchCode: 3, branchName: 15, accountType: 1, accountNo: 7,
    filler: 17,
  },
  data: {
    recordKind: 1, bankCode: 4, bankName: 15, branchCode: 3, branchName: 15, clearingHouse: 4,
    accountType: 1, accountNo: 7, holder: 30, amount: 10, newCode: 1, customerCode1: 10,
    customerCode2: 10, transferMethod: 1, ediFlag: 1, filler: 7,
  },
  trailer: { recordKind: 1, count: 6, total: 12, filler: 101 },
  end: { recordKind: 1, filler: 119 },
};
const FILE_PATTERN = /^([^\r\n]{120}\r\n){4,}$/;
const decoder = new TextDecoder('shift_jis', { fatal: true });

type ZenginFields = Record<string, string>;

export interface ParsedZenginFile {
  header: ZenginFields;
  transfers: ZenginFields[];
  trailer: ZenginFields;
  end: ZenginFields;
}

function parseRecord(layout: Record<string, number>, latin1Record = ''): ZenginFields {
  const bytes = Buffer.from(latin1Record, 'latin1');
  const fields: ZenginFields = {};
  let offset = 0;
  for (const [name, width] of Object.entries(layout)) {
    fields[name] = decoder.decode(bytes.subarray(offset, offset + width)).trimEnd();
    offset += width;
  }
  return fields;
}

/** Splits a bank file into fields by byte offset, without their trailing spaces. */
export function parseZenginFile(bytes: ArrayBuffer | Uint8Array): ParsedZenginFile {
  const latin1Text = Buffer.from(new Uint8Array(bytes)).toString('latin1');
  if (!FILE_PATTERN.test(latin1Text)) {
    throw new Error('Expected at least 4 records of 120 bytes, each followed by CRLF');
  }
  const records = latin1Text.split('\r\n').slice(0, -1);
  return {
    header: parseRecord(LAYOUTS.header, records[0]),
    transfers: records.slice(1, -2).map(record => parseRecord(LAYOUTS.data, record)),
    trailer: parseRecord(LAYOUTS.trailer, records.at(-2)),
    end: parseRecord(LAYOUTS.end, records.at(-1)),
  };
}
