import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { areaSchema } from './hospital-schemas.js';
import { areaOf, cellOf, coveredKm, distanceKm, nearestFirst } from './hospitals.js';
import { regionOf } from './regions.js';

const seeded = { seed: 5, numRuns: 500 };
const between = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const position = fc.record({ latitude: between(33, 39), longitude: between(124, 132) });

test('Seoul City Hall is 325 km from Busan City Hall', () => {
	const km = distanceKm(
		{ latitude: 37.5665, longitude: 126.978 },
		{ latitude: 35.1796, longitude: 129.0756 },
	);
	assert.equal(Math.round(km), 325);
});

test('the server takes a rounded position and no finer one', () => {
	fc.assert(
		fc.property(position, (exact) => areaSchema.safeParse(areaOf(exact)).success),
		seeded,
	);
	assert.equal(areaSchema.safeParse({ latitude: 37.57, longitude: 127 }).success, false);
});

test('everything within the covered radius lies in the cells that were sent', () => {
	const offset = between(-1.5, 1.5);
	fc.assert(
		fc.property(position, offset, offset, fc.constantFrom(1, 3, 7), (here, north, east, reach) => {
			const scale = reach / 10;
			const there = { latitude: here.latitude + north * scale, longitude: here.longitude + east * scale };
			const sent = ['latitude', 'longitude'].every(
				(axis) => Math.abs(cellOf(there[axis]) - cellOf(here[axis])) <= reach,
			);
			return sent || distanceKm(here, there) > coveredKm(areaOf(here), reach);
		}),
		seeded,
	);
});

test('hospitals are ordered by the exact position, not the rounded one', () => {
	const at = (id, latitude) => ({ id, latitude, longitude: 127 });
	const hospitals = [at('centre', 37.5), at('far', 37.64), at('edge', 37.55)];
	const sorted = nearestFirst(hospitals, { latitude: 37.54, longitude: 127 }, 8);
	assert.deepEqual(
		sorted.map(({ id }) => id),
		['edge', 'centre'],
	);
});

test('an address gives its region, whatever its streets are called', () => {
	const cases = {
		'서울특별시 중구 세종대로 110': 'seoul',
		'(12738) 경기도 광주시 행정타운로 50': 'gyeonggi',
		'전라북도 전주시': 'jeonbuk',
		'전북특별자치도 전주시': 'jeonbuk',
		'110 Sejong-daero, Jung-gu, Seoul, Korea': 'seoul',
		'Changwon-si, Gyeongsangnam-do': 'gyeongnam',
		'중구 세종대로 110': null,
		'': null,
	};
	for (const [address, region] of Object.entries(cases)) assert.equal(regionOf(address), region, address);
});
