import { describe, expect, test } from 'vitest';
import { nameSearch } from './name-search';
import { surnameMatches } from './surname';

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
    ['Okafor', 'Dr Okafor', true],
    ['Okafor', 'prof. okafor', true],
    ['Okafor', 'Dr.Okafor', true],
    ['Okafor', 'Prof Dr Okafor, M.D., Ph.D.', true],
    ['Okafor', 'Okafor FRCP', true],
    ['Hale Jr.', 'Hale', true],
    ['Hale Jr.', 'Hale, Jr', true],
    ['Hale', 'Hale III', true],
    ['Müller', 'Muller', true],
    ['Müller', 'Mueller', true],
    ['Mueller', 'Müller', true],
    ['Sørensen', 'Soerensen', true],
    ['Đorđević', 'Djordjevic', true],
    ['Məmmədov', 'Mammadov', true],
    ['Məmmədov', 'Memmedov', true],
    ['Drew', 'Drew', true],
    ['Do', 'Dr Do', true],
    ['Senior', 'Mr Senior', true],
    ['Drew', 'ew', false],
    ['Okafor', 'Dr', false],
    ['Okafor', 'Dr Chen', false],
    ['Okafor', 'Chen Okafor', false],
    ['Hale Jr.', 'Jr', false],
    ['Tran Do', 'Tran', false],
    ['Müller', 'Möller', false],
    ['Moe', 'Mo', false],
  ])('%s typed as %s matches: %s', (surname, typed, matches) => {
    expect(surnameMatches({ surname, fullName: `Given ${surname}` }, typed)).toBe(matches);
  });

  test.each([
    ['Amara N. Okafor', 'Okafor', 'Amara Okafor', true],
    ['Amara N. Okafor', 'Okafor', 'Dr A. Okafor', true],
    ['Amara N. Okafor', 'Okafor', 'Okafor, Amara', true],
    ['Dr Amara Okafor', 'Okafor', 'Amara Okafor', true],
    ['Đặng Thu Hà', 'Đặng', 'Dang Thu Ha', true],
    ['王伟', '王', '王伟', true],
    ['Amara Okafor', 'Okafor', 'Amara', false],
    ['Amara Okafor', 'Okafor', 'Amara Chen', false],
    ['Minh Do', 'Do', 'Minh', false],
    ['Amara Okafor', 'Okafor', 'Okafor '.repeat(10_000), false],
  ])('%s (%s), case %#', (fullName, surname, typed, matches) => {
    expect(surnameMatches({ surname, fullName }, typed)).toBe(matches);
  });
});

describe.each([
  {
    fullName: 'Amara Okafor',
    surname: 'Okafor',
    own: ['A.Okafor', 'Dr A.N. Okafor', 'a.n.okafor', 'A. N. Okafor', 'AN Okafor', 'A OKAFOR'],
    others: ['B. Okafor', 'B.A. Okafor', 'Okafor, B', 'O. Okafor', 'BEN OKAFOR', 'ANN OKAFOR'],
  },
  {
    fullName: 'Dr Amara N. Okafor',
    surname: 'Okafor',
    own: ['N. Okafor', 'AMARA OKAFOR', 'Amara N. Okafor', 'DR AN OKAFOR'],
    others: ['D. Okafor', 'B. Amara Okafor', 'A.O.', 'A. Okafo'],
  },
  {
    fullName: 'Jean-Paul Dubois',
    surname: 'Dubois',
    own: ['J-P Dubois', 'J.-P. Dubois', 'JP Dubois', 'Dubois, JP', 'JP DUBOIS'],
    others: ['M-P Dubois', 'JO DUBOIS'],
  },
  {
    fullName: 'Wei Chen (cardiology)',
    surname: 'Chen',
    own: ['W Chen', 'WEI CHEN'],
    others: ['LI CHEN', 'Li Chen', 'LI Chen', 'C. Chen'],
  },
  {
    fullName: "Aoife O'Neil",
    surname: "O'Neil",
    own: ["A.O'Neil", 'A.O’Neil'],
    others: ["B.O'Neil"],
  },
  { fullName: 'Ali Hassan Ali', surname: 'Ali', own: ['A. Ali', 'A.H. Ali'], others: ['B. Ali'] },
  { fullName: 'Yang Yang', surname: 'Yang', own: ['Y. Yang', 'Y YANG'], others: ['X. Yang'] },
  {
    fullName: 'Ana Ruiz Ruiz',
    surname: 'Ruiz Ruiz',
    own: ['A. Ruiz Ruiz'],
    others: ['R. Ruiz Ruiz'],
  },
  { fullName: 'Émile Zola', surname: 'Zola', own: ['E. Zola', 'É.Zola'], others: ['A. Zola'] },
])('initials beside the surname of $fullName', ({ own, others, ...observer }) => {
  test.each(own)('%s signs', (typed) => expect(surnameMatches(observer, typed)).toBe(true));
  test.each(others)('%s does not', (typed) => expect(surnameMatches(observer, typed)).toBe(false));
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

  const crowd = [
    'Alice Collins',
    'Lina Drew',
    'Amara Okafor',
    'Wei Li',
    'Minh Do',
    'Jo Smith-Müller',
  ];
  test.each([
    ['Li', ['Wei Li', 'Lina Drew', 'Alice Collins']],
    ['Dr Okafor', ['Amara Okafor']],
    ['prof. li', ['Wei Li', 'Lina Drew', 'Alice Collins']],
    ['Dr', ['Lina Drew']],
    ['Dr Do', ['Minh Do']],
    ['mueller', ['Jo Smith-Müller']],
    ['smith-muller', ['Jo Smith-Müller']],
  ])('"%s" ranks %j', (query, found) => {
    expect(nameSearch(crowd, (name) => name)(query)).toEqual(found);
  });
});
