import { describe, expect, test } from 'vitest';
import { nameSearch, surnameMatches } from './names';

describe('the surname confirmation', () => {
  test.each([
    ['García', 'garcia', true],
    ['Nguyễn', 'NGUYEN', true],
    ['Sørensen', 'sorensen', true],
    ['Łukasiewicz', 'lukasiewicz', true],
    ['Đặng', 'dang', true],
    ['Strauß', 'STRAUSS', true],
    ['Yıldız', 'YILDIZ', true],
    ["O'Neil", 'O’Neil', true],
    ['Smith–Jones', 'smith jones', true],
    ['van der Berg', 'vanderberg', true],
    ['Smith', ' smith ', true],
    ['أحمد', 'احمد', true],
    ['Παπαδόπουλος', 'ΠΑΠΑΔΟΠΟΥΛΟΣ', true],
    ['王', '王', true],
    ['Smith', 'Smyth', false],
    ['Li', 'Liu', false],
    ['van der Berg', 'Berg', false],
    ['张', '章', false],
    ['मेहता', 'महतो', false],
    ['やまざき', 'やまさき', false],
    ['Smith', '-', false],
    ['Þórðarson', 'thordarson', true],
    ['Ærø', 'aero', true],
    ['Lecœur', 'LECOEUR', true],
    ['İnönü', 'inonu', true],
    ['Əliyev', 'eliyev', true],
    ['Ħabib', 'habib', true],
    ['Ɗanjuma', 'danjuma', true],
    ['Kaʻawa', "Ka'awa", true],
    ['Семёнов', 'семенов', true],
    ['כֹּהֵן', 'כהן', true],
    ['کریمی', 'كريمي', true],
    ['Smith', 'Ｓｍｉｔｈ', true],
    ['Sánchez', 'Sa\u0301nchez', true],
    ['김', '긴', false],
    ['สุข', 'สข', false],
    ['-', '-', false],
  ])('%s typed as %s matches: %s', (surname, typed, matches) => {
    expect(surnameMatches(surname, typed)).toBe(matches);
  });
});

describe('the observer search', () => {
  const names = ['Lars Sørensen', "Aoife O'Neil", 'Đặng Thu Hà'];
  const search = nameSearch(names, (name) => name);

  test.each([
    ['SOREN', ['Lars Sørensen']],
    ['o’neil', ["Aoife O'Neil"]],
    ['ha dang', ['Đặng Thu Hà']],
    ['  ', names],
    ['.*z', []],
  ])('"%s" finds %j', (query, found) => {
    expect(search(query)).toEqual(found);
  });
});
