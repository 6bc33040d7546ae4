import enDeferred from './en/deferred';
import enFirst from './en/firstLoad';
import koDeferred from './ko/deferred';
import koFirst from './ko/firstLoad';

const en = { ...enFirst, ...enDeferred };
const ko = { ...koFirst, ...koDeferred };

const entriesOf = (texts, prefix = '') =>
	Object.entries(texts).flatMap(([key, value]) =>
		typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
	);

// Korean has one plural form, and English two.
const keysOf = (texts) =>
	[...new Set(entriesOf(texts).map(([key]) => key.replace(/_(one|other)$/, '')))].sort();

test.each(Object.keys(en))('%s has the same texts in Korean and English', (area) => {
	expect(keysOf(ko[area])).toEqual(keysOf(en[area]));
});
