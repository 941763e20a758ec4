import { getInputName, parseArguments } from './parse-arguments';

test('reads inputs on either side of the options', () => {
  expect(parseArguments('a.jpg --output-directory out --grid-pitch 12,7 b'.split(' '))).toEqual({
    inputPaths: ['a.jpg', 'b'],
    outputDirectory: 'out',
    gridPitchMm: 12.7,
  });
});

test('returns null for --help', () => {
  expect(parseArguments(['--help'])).toBeNull();
});

test.each([
  ['--output-directory out', 'At least one INPUT'],
  ['a.jpg', '--output-directory is required'],
  ['a.jpg --output-directory out --grid-pitch 0', '--grid-pitch must be'],
  ['a.jpg --output-directory out --grid-pitch ten', '--grid-pitch must be'],
  ['a.jpg other/a.png --output-directory out', 'Two inputs are named "a"'],
  ['a.jpg --outdir out', '--outdir'],
])('refuses %s', (commandLine, expectedMessage) => {
  expect(() => parseArguments(commandLine.split(' '))).toThrow(expectedMessage);
});

test.each([
  ['photos/Front.v2.JPG', 'Front.v2'],
  ['captures/size-12.5/', 'size-12.5'],
])('names %s %s', (inputPath, expected) => {
  expect(getInputName(inputPath)).toBe(expected);
});
