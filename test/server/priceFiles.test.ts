import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readFolder } from '../../dev/source/files/readFolder';
import { parsePrices } from '../../dev/source/files/readPriceFile';
import { openSampleMarket } from '../../dev/source/sampleMarket';

const ROWS = [
  {
    date: '2024-02-01',
    open: 1200.5,
    high: 1250,
    low: 1190,
    close: 1234.25,
    volume: 5100000,
  },
  {
    date: '2024-02-13',
    open: null,
    high: 1260,
    low: 1230,
    close: 1240.5,
    volume: 900,
  },
];
const PLAIN =
  'Date,Open,High,Low,Close,Adj Close,Volume\n2024-02-01,1200.5,1250,1190,1234.25,1,5100000.0\n2024-02-13,null,1260,1230,1240.5,1,900\n';

test.each([
  ['plain', PLAIN],
  [
    'with a title, blank rows and Windows line ends',
    `Prices of "Acme"\n\n${PLAIN},,,,,,\n\n`.replaceAll('\n', '\r\n'),
  ],
  [
    'fenced, with a row of units and a closing note',
    `~~~\n${PLAIN.replace(
      '\n',
      '\n,USD,USD,USD,USD,USD,shares\n',
    )}Source: my broker\n~~~`,
  ],
  [
    'ending on a day with no price',
    `${PLAIN}2024-02-14,null,null,null,null,null,null`,
  ],
  [
    'German',
    'Datum;Eröffnung;Hoch;Tief;Schluss;Volumen\n01.02.2024;1.200,5;1.250;1.190;1.234,25 €;5.100.000\n13.02.2024;;1.260;1.230;1.240,50 €;900',
  ],
  [
    'American, newest first',
    'DATE, Close/Last, Volume, Open, High, Low\n2/13/24,$1240.50,900,N/A,$1260,$1230\n2/1/24,"$1,234.25","5,100,000",$1200.50,$1250,$1190',
  ],
  [
    'with month names and short volumes',
    'Date\tPrice\tOpen\tHigh\tLow\tVol.\nFeb 1, 2024\t1,234.25\t1,200.5\t1,250\t1,190\t5.1M\n13-Feb-2024\t1,240.5\t-\t1,260\t1,230\t0.9K',
  ],
  [
    'with times and zones',
    PLAIN.replace('02-01', '02-01 00:00:00+11:00').replace(
      '02-13',
      '02-13T23:00:00-05:00',
    ),
  ],
])('reads a file that is %s', (_, text) => {
  expect(parsePrices(text)).toEqual(ROWS);
});

test('reads a two-digit year as past', () => {
  expect(parsePrices('Date,Close\n1/31/62,5')).toMatchObject([
    { date: '1962-01-31' },
  ]);
});

test.each([
  [
    'Date,Close\n01/01/2024,5\n01/02/2024,5',
    'line 3: "01/02/2024" could be 2024-01-02 or 2024-02-01. Write dates like',
  ],
  [
    'Date,Close\n24-05-20,5',
    'line 2: "24-05-20" could be 2020-05-24 or 2024-05-20',
  ],
  [
    'Date,Close\n01/13/2024,5\n14/01/2024,5',
    'line 3: "14/01/2024" is not spelled like the other dates',
  ],
  [
    'Title\n\nDate;Close\n2024-01-02;1.234',
    'line 4: "1.234" could be 1.234 or 1234. Write numbers like',
  ],
  ['Date,Close\n45296,5', '"45296" is not a date. Write dates like 2024-05-31'],
  ['Date,Close\n2024-02-30,5', 'line 2: "2024-02-30" is not a date'],
  ['Date,Close\n2024-01-02,#DIV/0!', 'line 2: "#DIV/0!" is not a number'],
  [
    'Date,Close\n2024-01-02,5,25',
    'line 2: the header has 2 columns, and this line has 3',
  ],
  ['Date,Close,Close\n2024-01-02,5,6', 'line 1: two columns are named Close'],
  [
    'Date,Symbol,Close\n2024-01-02,KO,5\n2024-01-02,PG,6',
    'line 3: "PG" is a second symbol',
  ],
  ['Date,Close\n', 'no row has a close above zero'],
  ['2024-01-02,5', 'no line names both a Date and a Close column'],
  [Buffer.from(PLAIN, 'utf16le').toString(), 'Save it as "CSV UTF-8"'],
])('refuses unclear file %#, naming the cause', (text, cause) => {
  expect(() => parsePrices(text)).toThrow(cause);
});

describe('a folder', () => {
  let folder;
  const fill = files =>
    Object.entries(files).forEach(([name, text]) =>
      writeFileSync(join(folder, name), text),
    );
  beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'longwick-prices-'))));
  afterEach(() => rmSync(folder, { recursive: true }));

  test('gives symbols, markets and currencies from file names', () => {
    fill({
      'EURUSD=X.csv': PLAIN,
      'barc.l.CSV': PLAIN,
      'README.md': '',
      '._junk.csv': '',
    });
    expect(readFolder(folder)).toMatchObject([
      {
        listing: { symbol: 'EUR/USD', type: 'fx', currency: 'USD' },
        market: null,
      },
      {
        listing: { symbol: 'BARC.L', type: 'stock', currency: 'GBp' },
        market: 'UK',
      },
    ]);
  });

  test('takes details from its manifest, and wins over a sample', () => {
    const manifest = [
      { file: 'my prices.csv', symbol: 'aapl', name: 'My Apple' },
    ];
    fill({
      'my prices.csv': `\ufeff${PLAIN}`,
      'instruments.json': `\ufeff${JSON.stringify(manifest)}`,
    });
    expect(
      openSampleMarket({ files: folder }).tapeOf('AAPL').quote(),
    ).toMatchObject({
      name: 'My Apple',
      lastPrice: 1240.5,
      change: 6.25,
      tradingDate: '2024-02-13',
    });
  });

  test.each([
    [
      { 'KO.csv': 'Date,Close\nsoon,5' },
      'KO.csv: line 2: "soon" is not a date.',
    ],
    [{ 'KO (1).csv': PLAIN }, 'KO (1).csv: name it after its symbol'],
    [{ 'KO.csv': PLAIN, 'KO.tsv': PLAIN }, 'KO.csv and KO.tsv both hold KO'],
    [
      { 'instruments.json': '[{"file":"KO.csv","currency":"$"}]' },
      'instruments.json: 0.currency: must be',
    ],
  ])('with fault %# is refused, naming the file', (files, cause) => {
    fill(files);
    expect(() => readFolder(folder)).toThrow(cause);
  });
});
