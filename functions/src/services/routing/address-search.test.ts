import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAddressSearch } from './address-search';

const CENTER = { lat: 50, lng: 10 };

function createEntry(name, { houseNumbers = [], lat = 50, ...overrides } = {}) {
  return {
    kind: 'street',
    name,
    aliases: [],
    lat,
    lng: 10,
    locality: 'Springfield',
    qualifiers: ['21230'],
    houses: houseNumbers.map((houseNumber, index) => [houseNumber, lat, 10 + index / 1000]),
    roadPositions: [],
    ...overrides,
  };
}

const searchAddresses = createAddressSearch({
  areaName: 'Springfield',
  center: CENTER,
  isHouseNumberFirst: false,
  entries: [
    createEntry('Mühlenstraße', { houseNumbers: ['1', '12', '12b', '20-22'] }),
    createEntry('Demminer Straße', { houseNumbers: ['4'] }),
    createEntry('Straße des 17. Juni', { houseNumbers: ['17', '135'] }),
    createEntry('North Charles Street', { houseNumbers: ['12'] }),
    createEntry('South Charles Street', { houseNumbers: ['12'] }),
    createEntry('Saint Paul Street'),
    createEntry('East Fort Avenue', { houseNumbers: ['853'] }),
    createEntry('5th Avenue', { houseNumbers: ['350'] }),
    createEntry('Second Street'),
    createEntry('O’Donnell Street'),
    createEntry('Rue de l’Église'),
    createEntry('Ulica Łąkowa'),
    createEntry('улица Королёва', { houseNumbers: ['15А с1'], aliases: ['Korolyova Street'] }),
    createEntry('شارع النيل', { houseNumbers: ['12'] }),
    createEntry('北京西路', { houseNumbers: ['88'] }),
    createEntry('Church Road', { lat: 50.2, locality: 'Shelbyville', qualifiers: ['21999'] }),
    createEntry('Church Road', { lat: 50.01 }),
    createEntry('Lycée Voltaire', { kind: 'school', lat: 50.1 }),
    createEntry('École Curie', { kind: 'school', lat: 50.01 }),
    createEntry('Shell', { kind: 'fuel' }),
    createEntry('Springfield station', { kind: 'station', lat: 50.05 }),
    createEntry('7-Eleven', { kind: 'shop' }),
  ],
});

function search(query) {
  return searchAddresses(query, CENTER);
}

test.each([
  ['Mühlenstraße 12', 'Mühlenstraße 12'],
  ['12 Mühlenstraße', 'Mühlenstraße 12'],
  ['  MÜHLENSTRASSE,12 ', 'Mühlenstraße 12'],
  ['muhlenstrasse 12', 'Mühlenstraße 12'],
  ['Muehlenstr. 12', 'Mühlenstraße 12'],
  ['Mühlenstr.12', 'Mühlenstraße 12'],
  ['mühlenstraße12', 'Mühlenstraße 12'],
  ['Mühlen Str. Nr. 12', 'Mühlenstraße 12'],
  ['Mu\u0308hlenstraße\u00a012', 'Mühlenstraße 12'],
  ['Mühlenstraße 12b', 'Mühlenstraße 12b'],
  ['Mühlenstraße 12 B', 'Mühlenstraße 12b'],
  ['12-B Mühlenstraße', 'Mühlenstraße 12b'],
  ['Mühlenstraße 20 – 22', 'Mühlenstraße 20-22'],
  ['Mühlenstraße 12, 21230 Springfield', 'Mühlenstraße 12'],
  ['Mühlenstraße 12, Springfield, Germany', 'Mühlenstraße 12'],
  ['Mühlenstraße 99999', 'Mühlenstraße'],
  ['Demminerstr 4', 'Demminer Straße 4'],
  ['4 demm', 'Demminer Straße 4'],
  ['Deminer Str 4', 'Demminer Straße 4'],
  ['Demmnier Str 4', 'Demminer Straße 4'],
  ['Demmuner Str 4', 'Demminer Straße 4'],
  ['Str. des 17. Juni', 'Straße des 17. Juni'],
  ['Straße des 17. Juni 135', 'Straße des 17. Juni 135'],
  ['12 N Charles St', 'North Charles Street 12'],
  ['12 S. Charles St., Springfield, MD 21230, USA', 'South Charles Street 12'],
  ['Apt 4, 12 N Charles St', 'North Charles Street 12'],
  ['Waterfall Estate, 12 N Charles St', 'North Charles Street 12'],
  ['St Paul St', 'Saint Paul Street'],
  ['853 E Fort Ave, Springfield', 'East Fort Avenue 853'],
  ['350 5th Ave', '5th Avenue 350'],
  ['5th ave', '5th Avenue'],
  ['350 Fifth Avenue', '5th Avenue 350'],
  ['2nd st', 'Second Street'],
  ["o'donnell", 'O’Donnell Street'],
  ['O Donnell St', 'O’Donnell Street'],
  ['rue de leglise', 'Rue de l’Église'],
  ['eglise', 'Rue de l’Église'],
  ['lakowa', 'Ulica Łąkowa'],
  ['ул. королева, д. 15а с1', 'улица Королёва 15А с1'],
  ['korolyova', 'улица Королёва'],
  ['١٢ شارع النيل', 'شارع النيل 12'],
  ['北京西路88号', '北京西路 88'],
  ['西路', '北京西路'],
  ['the station', 'Springfield station'],
  ['petrol station', 'Shell'],
  ['7 eleven', '7-Eleven'],
])('finds "%s"', (query, expectedAddress) => {
  expect(search(query)[0]).toMatchObject({ address: expectedAddress, isApproximate: false });
});

test('ranks the nearer of two streets first', () => {
  expect(search('church road').map(({ locality }) => locality)).toEqual([
    'Springfield',
    'Shelbyville',
  ]);
});

test.each(['church road shelbyville', 'church road shelby', 'Church Rd, 21999'])(
  'ranks the street that "%s" names above a nearer one',
  (query) => {
    expect(search(query)[0].locality).toBe('Shelbyville');
  },
);

test('lists venues of a kind, nearest first', () => {
  expect(search('school').map(({ address }) => address)).toEqual(['École Curie', 'Lycée Voltaire']);
});

test('marks a house number that the map lacks, and puts it at the closest number', () => {
  expect(search('Mühlenstraße 10')[0]).toMatchObject({
    address: 'Mühlenstraße 10',
    isApproximate: true,
    lng: 10.001,
  });
});

test('keeps the house number out of the public name', () => {
  expect(search('Mühlenstraße 12b')[0].publicName).toBe('Mühlenstraße');
});

test.each(['', '?!', 'xyzzy', 'Nowhere Street 5', 'Grand Central station', 'constructor'])(
  'finds nothing for "%s"',
  (query) => {
    expect(search(query)).toEqual([]);
  },
);

test('returns at most 8 results for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (query) => {
      expect(search(query).length).toBeLessThanOrEqual(8);
    }),
    { seed: 1 },
  );
});
