import { fitBlockLines } from './blockLines';

const TEXTS = {
  title: 'Design',
  category: 'Website',
  times: '09:00 – 10:00 · 1:00',
  duration: '1:00',
};

describe('fitBlockLines', () => {
  test('shows the category and the times in a block of four lines', () => {
    expect(fitBlockLines(TEXTS, { heightInLines: 4, widthInCharacters: 40 })).toEqual({
      titleLineCount: 1,
      details: ['Website', '09:00 – 10:00 · 1:00'],
    });
  });

  test('fills two of exactly three lines, which leaves space for the grips', () => {
    expect(fitBlockLines(TEXTS, { heightInLines: 3, widthInCharacters: 40 })).toEqual({
      titleLineCount: 1,
      details: ['1:00 · Website'],
    });
  });

  test('puts the duration beside the title in a short block', () => {
    expect(fitBlockLines(TEXTS, { heightInLines: 2, widthInCharacters: 40 })).toEqual({
      titleLineCount: 1,
      details: ['1:00'],
    });
  });

  test('gives the title the whole line of a short, narrow block', () => {
    const lines = fitBlockLines(TEXTS, { heightInLines: 1, widthInCharacters: 12 });

    expect(lines.details).toEqual([]);
  });

  test('shows the duration alone when the times would be truncated', () => {
    const lines = fitBlockLines(TEXTS, { heightInLines: 4, widthInCharacters: 19 });

    expect(lines.details).toEqual(['Website', '1:00']);
  });

  test('leaves the category out of a narrow block of two lines', () => {
    const lines = fitBlockLines(TEXTS, { heightInLines: 3, widthInCharacters: 10 });

    expect(lines.details).toEqual(['1:00']);
  });

  test('does not repeat a category that is also the title', () => {
    const texts = { ...TEXTS, title: 'Website' };

    const lines = fitBlockLines(texts, { heightInLines: 4, widthInCharacters: 40 });

    expect(lines.details).toEqual(['09:00 – 10:00 · 1:00']);
  });
});
