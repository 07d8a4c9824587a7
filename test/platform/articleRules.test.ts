import vm from 'node:vm';
import { articleRules } from '../../src/services/native/articleRules';

const WEB = ['https://news.example/a?b=1#c', 'HTTP://news.example'];
const PAGE_CONTENT = [
  'about:blank',
  'about:srcdoc',
  'blob:https://news.example/1',
  'data:text/html,hello',
];
const ELSEWHERE = [
  'tel:5550100',
  'mailto:desk@news.example',
  'intent://story#Intent;scheme=https;end',
  'itms-apps://apps.example/id1',
  'longwick://chart/AAPL',
  'file:///data/longwick.db',
  'content://app.longwick/1',
  // eslint-disable-next-line no-script-url
  'javascript://news.example/%0aalert(1)',
  '',
];

function openArticle() {
  const visited = [];
  const location = { assign: url => visited.push(url) };
  const onError = jest.fn();
  const rules = articleRules({
    runInPage: script => vm.runInNewContext(script, { location }),
    onError,
  });
  return { rules, visited, onError };
}

test.each([
  ['a page on iOS', true, WEB],
  ['a frame on iOS', false, [...WEB, ...PAGE_CONTENT]],
  ['either on Android', undefined, WEB],
])('what %s may load', (_what, isTopFrame, allowed) => {
  const { rules } = openArticle();

  expect(
    [...WEB, ...PAGE_CONTENT, ...ELSEWHERE].filter(url =>
      rules.onShouldStartLoadWithRequest({ url, isTopFrame }),
    ),
  ).toEqual(allowed);
});

test('a new window opens in place, each time, and only for a web page', () => {
  const { rules, visited } = openArticle();
  const links = [WEB[0], WEB[0], 'https://news.example/");location.assign("x'];

  for (const targetUrl of [...links, ...PAGE_CONTENT, ...ELSEWHERE]) {
    rules.onOpenWindow({ nativeEvent: { targetUrl } });
  }

  expect(visited).toEqual(links);
});

test.each([
  ['onHttpError', { statusCode: 403 }, 0],
  ['onHttpError', { statusCode: 404 }, 0],
  ['onHttpError', { statusCode: 502 }, 1],
  ['onError', { code: -1009 }, 1],
  ['onRenderProcessGone', { didCrash: false }, 1],
  ['onContentProcessDidTerminate', {}, 1],
])('%s with %j fails the article %i times', (name, nativeEvent, times) => {
  const { rules, onError } = openArticle();

  rules[name]({ nativeEvent });

  expect(onError).toHaveBeenCalledTimes(times);
});
