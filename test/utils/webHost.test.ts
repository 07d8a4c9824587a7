/* eslint-disable no-script-url */
import { webHost } from '../../src/utils/webHost';

test.each([
  ['https://news.example.com/story?id=1', 'news.example.com'],
  ['HTTP://News.Example.com', 'news.example.com'],
  ['http://example.com:8080/#top', 'example.com:8080'],
  ['https://bank.example@news.example/', 'news.example'],
  ['https://news.example/@author', 'news.example'],
  ['https://news.example\\@bank.example', 'news.example'],
])('%s is on %s', (url, host) => {
  expect(webHost(url)).toBe(host);
});

test.each([
  'javascript:alert(1)//https://example.com',
  'file:///story.html',
  'data:text/html,story',
  'intent://story#Intent;end',
  'longwick://chart/AAPL',
  '//example.com',
  'https://',
  'https://:80/story',
  'https://reader@:80/story',
  '',
])('%j is no web page', url => {
  expect(webHost(url)).toBeNull();
});
