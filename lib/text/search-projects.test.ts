import { searchProjects } from './search-projects';

const projects = ['Robe d’été', 'Shirt block', 'Skirt block', '着物'].map((name) => ({ name }));

test.each([
  ['BLOCK', ['Shirt block', 'Skirt block']],
  ['block shirt', ['Shirt block']],
  ["d'ete", ['Robe d’été']],
  ['着', ['着物']],
  ['.*', []],
])('the query %j finds %j', (query, expectedNames) => {
  expect(searchProjects(projects, query).map(({ name }) => name)).toEqual(expectedNames);
});

test('a blank query finds every project', () => {
  expect(searchProjects(projects, ' ')).toBe(projects);
});
