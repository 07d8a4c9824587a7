import type { Market } from '../../../src/contract/market';
import { EXCHANGES } from '../exchanges';
import type { Instrument } from '../Instrument';
import { mapPrices, toTick } from '../prices';
import { walkPrices, type Course } from './priceWalk';

const MILLION = 1e6;

const MARKET_OF = {
  NASDAQ: 'US',
  NYSE: 'US',
  OTC: 'US',
  TSX: 'CA',
  LSE: 'UK',
  XETRA: 'DE',
  ASX: 'AU',
  NSE: 'IN',
} satisfies Record<string, Market>;

type Stock = [
  symbol: string,
  name: string,
  exchange: keyof typeof MARKET_OF,
  dailyMovePercent: number,
  millionsTraded: number,
  millionsOfShares: number,
  course: Course,
];

/** The companies are real, apart from the last. Every price is made up. London's are in pence. */
// prettier-ignore
const STOCKS: Stock[] = [
  ['AAPL', 'Apple Inc.', 'NASDAQ', 1.6, 58, 15_000, [[1985, 0.13], [1997.5, 0.16], [2003, 0.35], [2008, 5], [2012.7, 22], [2016.4, 25], [2021, 128], [2026, 235]]],
  ['MSFT', 'Microsoft Corporation', 'NASDAQ', 1.5, 24, 7400, [[1996, 5.5], [2000, 45], [2012, 28], [2019, 105], [2026, 460]]],
  ['NVDA', 'NVIDIA Corporation', 'NASDAQ', 2.7, 240, 24_400, [[2005, 0.2], [2015, 0.5], [2022.8, 17], [2024.5, 115], [2026, 165]]],
  ['AMZN', 'Amazon.com, Inc.', 'NASDAQ', 1.9, 42, 10_600, [[2005, 2.2], [2015, 16], [2021, 160], [2023, 105], [2026, 220]]],
  ['GOOGL', 'Alphabet Inc. Class A', 'NASDAQ', 1.7, 30, 12_100, [[2004.7, 3], [2008, 13], [2020, 66], [2026, 205]]],
  ['META', 'Meta Platforms, Inc.', 'NASDAQ', 2.2, 15, 2520, [[2012.4, 34], [2021.7, 350], [2022.9, 130], [2025, 600]]],
  ['TSLA', 'Tesla, Inc.', 'NASDAQ', 3.2, 95, 3200, [[2010.5, 1.4], [2014, 13], [2019.5, 15], [2021.8, 340], [2024.3, 170], [2026, 350]]],
  ['JPM', 'JPMorgan Chase & Co.', 'NYSE', 1.4, 9, 2780, [[2005, 38], [2016, 62], [2026, 280]]],
  ['KO', 'The Coca-Cola Company', 'NYSE', 0.9, 15, 4300, [[2000, 28], [2010, 27], [2026, 70]]],
  ['XOM', 'Exxon Mobil Corporation', 'NYSE', 1.4, 16, 4300, [[2005, 52], [2014, 98], [2020.8, 36], [2023, 118]]],
  ['IBM', 'International Business Machines Corporation', 'NYSE', 1.3, 4.5, 930, [[2005, 90], [2013, 195], [2021, 120], [2026, 255]]],
  ['BRK-A', 'Berkshire Hathaway Inc. Class A', 'NYSE', 1, 0.002, 1.44, [[2005, 88_000], [2016, 200_000], [2026, 730_000]]],
  ['SHOP.TO', 'Shopify Inc.', 'TSX', 3, 2.4, 1290, [[2015.4, 3.4], [2021.8, 190], [2022.7, 50], [2026, 170]]],
  ['RY.TO', 'Royal Bank of Canada', 'TSX', 0.9, 3.8, 1410, [[2005, 32], [2026, 190]]],
  ['ENB.TO', 'Enbridge Inc.', 'TSX', 1, 7, 2180, [[2005, 15], [2015, 58], [2021, 43], [2026, 64]]],
  ['CNR.TO', 'Canadian National Railway Company', 'TSX', 1.1, 1.3, 625, [[2005, 18], [2023, 175], [2026, 138]]],
  ['BARC.L', 'Barclays PLC', 'LSE', 1.9, 45, 14_200, [[2005, 540], [2012, 210], [2023.8, 140], [2026, 360]]],
  ['VOD.L', 'Vodafone Group Plc', 'LSE', 1.5, 70, 24_500, [[2005, 145], [2015, 230], [2024, 68], [2026, 82]]],
  ['HSBA.L', 'HSBC Holdings plc', 'LSE', 1.3, 22, 17_400, [[2005, 760], [2018, 740], [2020.7, 320], [2026, 980]]],
  ['BP.L', 'BP p.l.c.', 'LSE', 1.6, 38, 15_700, [[2005, 520], [2019, 530], [2020.8, 220], [2023, 540], [2026, 420]]],
  ['AZN.L', 'AstraZeneca PLC', 'LSE', 1.3, 2.2, 1550, [[2005, 1950], [2026, 11_800]]],
  ['SAP.DE', 'SAP SE', 'XETRA', 1.4, 1.5, 1170, [[2000, 42], [2010, 34], [2022.7, 105], [2025, 240]]],
  ['SIE.DE', 'Siemens AG', 'XETRA', 1.5, 1.2, 790, [[2005, 55], [2020, 105], [2026, 225]]],
  ['BMW.DE', 'Bayerische Motoren Werke Aktiengesellschaft', 'XETRA', 1.6, 1.3, 620, [[2005, 33], [2015.2, 112], [2020, 68], [2026, 86]]],
  ['ALV.DE', 'Allianz SE', 'XETRA', 1.1, 0.8, 385, [[2005, 96], [2012, 85], [2026, 355]]],
  ['BHP.AX', 'BHP Group Limited', 'ASX', 1.5, 8.5, 5070, [[2005, 14], [2011, 39], [2016, 15], [2023, 50], [2026, 42]]],
  ['CBA.AX', 'Commonwealth Bank of Australia', 'ASX', 1.1, 2.1, 1670, [[2005, 32], [2015, 85], [2020, 76], [2026, 160]]],
  ['CSL.AX', 'CSL Limited', 'ASX', 1.3, 0.8, 484, [[2005, 10], [2020, 300], [2026, 230]]],
  ['WES.AX', 'Wesfarmers Limited', 'ASX', 1.1, 1.6, 1135, [[2005, 26], [2018, 30], [2026, 82]]],
  ['RELIANCE.NS', 'Reliance Industries Limited', 'NSE', 1.4, 12, 13_530, [[2005, 45], [2008, 260], [2017, 250], [2021, 950], [2026, 1450]]],
  ['TCS.NS', 'Tata Consultancy Services Limited', 'NSE', 1.3, 2.4, 3620, [[2005, 165], [2024.7, 4300], [2026, 3250]]],
  ['INFY.NS', 'Infosys Limited', 'NSE', 1.5, 7, 4150, [[2005, 130], [2020, 720], [2022, 1700], [2026, 1580]]],
  ['HDFCBANK.NS', 'HDFC Bank Limited', 'NSE', 1.2, 24, 15_300, [[2005, 26], [2019, 540], [2026, 980]]],
  ['M&M.NS', 'Mahindra & Mahindra Limited', 'NSE', 1.7, 3, 1240, [[2005, 66], [2018.6, 930], [2020.3, 520], [2026, 3400]]],
  ['PNNY', 'Penny Sample Mining Corp.', 'OTC', 6, 18, 2900, [[2016, 1.8], [2018, 0.09], [2021.2, 0.2], [2024, 0.006], [2026, 0.004]]],
];

/** It lists anew at the start of last month, so that it always has about 20 to 45 bars. */
function newListing(now: number): Stock {
  const today = new Date(now);
  const listed = today.getUTCFullYear() + (today.getUTCMonth() - 1) / 12;
  return [
    'NEWL',
    'New Listing Sample Inc.',
    'NASDAQ',
    3.5,
    6,
    180,
    [[listed, 24]],
  ];
}

function toInstrument([
  symbol,
  name,
  exchange,
  move,
  traded,
  shares,
  course,
]: Stock): Instrument {
  const market = MARKET_OF[exchange];
  const walk = {
    seed: symbol,
    market,
    course,
    volatility: move / 100,
    volume: traded * MILLION,
  };
  return {
    listing: {
      symbol,
      name,
      exchange,
      type: 'stock',
      currency: EXCHANGES[market].currency,
    },
    market,
    shares: shares * MILLION,
    trading: true,
    history: today =>
      walkPrices(walk, today).map(bar =>
        mapPrices(bar, price => toTick(price, 'stock')),
      ),
  };
}

export function generatedStocks(now: number): Instrument[] {
  return [...STOCKS, newListing(now)].map(toInstrument);
}
