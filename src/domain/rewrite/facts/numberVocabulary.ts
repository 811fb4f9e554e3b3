// English, German, French, Spanish, Italian, Portuguese and Dutch; Polish and Russian up to ten.

function indexByWord(wordsByValue: Record<number, string>): Map<string, number> {
  return new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      words.split(' ').map((word) => [word, Number(value)] as const),
    ),
  );
}

const SIMPLE_CARDINALS = indexByWord({
  0: 'zero zéro cero',
  1: 'one eins uno jeden один одна одну',
  1.5: 'anderthalb eineinhalb anderhalf',
  2: 'two zwei deux dos due dois duas twee dwa dwie два две двух',
  3: 'three drei trois tres tre três drie trzy три трёх трех',
  4: 'four vier quatre cuatro quattro quatro cztery четыре',
  5: 'five fünf cinq cinco cinque vijf pięć пять',
  6: 'six sechs seis sei zes sześć шесть',
  7: 'seven sieben sept siete sette sete zeven siedem семь',
  8: 'eight acht huit ocho otto oito osiem восемь',
  9: 'nine neun neuf nueve nove negen dziewięć девять',
  10: 'ten zehn dix diez dieci dez tien dziesięć десять',
  11: 'eleven elf onze once undici',
  12: 'twelve zwölf douze doce dodici doze twaalf dozen',
  13: 'thirteen dreizehn treize trece tredici treze dertien',
  14: 'fourteen vierzehn quatorze catorce quattordici catorze veertien',
  15: 'fifteen fünfzehn quinze quince quindici vijftien',
  16: 'sixteen sechzehn seize dieciséis sedici dezesseis zestien',
  17: 'seventeen siebzehn diecisiete diciassette dezessete zeventien',
  18: 'eighteen achtzehn dieciocho diciotto dezoito achttien',
  19: 'nineteen neunzehn diecinueve diciannove dezenove negentien',
  20: 'twenty zwanzig vingt veinte venti vinte twintig',
  30: 'thirty dreißig trente treinta trenta trinta dertig',
  40: 'forty vierzig quarante cuarenta quaranta quarenta veertig',
  50: 'fifty fünfzig cinquante cincuenta cinquanta cinquenta vijftig',
  60: 'sixty sechzig soixante sesenta sessanta sessenta zestig',
  70: 'seventy siebzig setenta settanta zeventig',
  80: 'eighty achtzig ochenta ottanta oitenta tachtig',
  90: 'ninety neunzig noventa novanta negentig',
  100: 'hundred hundert einhundert cent cien cento cem honderd',
  1000: 'thousand tausend eintausend mille mil duizend',
  1_000_000: 'million millionen millones milioni milhões miljoen',
});

/** Returns `template` with `*` replaced by each of `digitWords`, which are the words for 1 to 9. */
function listCompounds(template: string, digitWords: string, getValue: (digit: number) => number) {
  return digitWords
    .split(' ')
    .map((word, index) => [template.replace('*', word), getValue(index + 1)] as const);
}

const GERMAN_DIGITS = 'ein zwei drei vier fünf sechs sieben acht neun';
const GERMAN_TENS = 'zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig'.split(' ');

export const CARDINALS = new Map([
  ...SIMPLE_CARDINALS,
  ...GERMAN_TENS.flatMap((tens, index) =>
    listCompounds(`*und${tens}`, GERMAN_DIGITS, (digit) => 20 + index * 10 + digit),
  ),
  ...listCompounds('*hundert', GERMAN_DIGITS, (digit) => digit * 100),
  ...listCompounds(
    'veinti*',
    'uno dós trés cuatro cinco séis siete ocho nueve',
    (digit) => 20 + digit,
  ),
  ...listCompounds(
    'vent*',
    'uno idue itré iquattro icinque isei isette otto inove',
    (digit) => 20 + digit,
  ),
]);

/** Cardinals that are also a pronoun, a name or an ordinary word in one of the languages. */
export const AMBIGUOUS_CARDINALS = new Set(
  [
    'zero one eins uno jeden один одна одну dos due dois tres sei sept sette acht otto neuf nove',
    'dez elf onze once doze quince seize venti cent cento cem mil',
  ].flatMap((words) => words.split(' ')),
);

/** Words that can replace a numeral ("2nd", "2x") but often count nothing ("a second look"). */
export const IMPLIED_NUMBERS = indexByWord({
  0.25: 'quarter',
  0.5: 'half halbe halben demi demie media medio mezza meia',
  1: 'first once single erste ersten erster einmal premier première primer primero primera primo prima primeiro primeira eerste 一',
  2: 'second twice both double pair zweite zweiten zweiter zweimal beide beiden deuxième segundo segunda secondo seconda tweede 二 两',
  3: 'third triple dritte dritten dritter dreimal troisième tercer tercero tercera terzo terza terceiro terceira derde 三',
  4: 'fourth vierte vierten viermal quatrième cuarto cuarta quarto quarta vierde 四',
  5: 'fifth fünfte fünften fünfmal cinquième quinto quinta vijfde 五',
  6: 'sixth 六',
  7: 'seventh 七',
  8: 'eighth 八',
  9: 'ninth 九',
  10: 'tenth 十',
});

export const INDEFINITE_ARTICLES = new Set(
  'a an ein eine einen einem einer eines un une una um uma een'.split(' '),
);

export const MONTH_NUMBERS = indexByWord({
  1: 'jan january januar janvier enero gennaio janeiro januari',
  2: 'feb february februar février febrero febbraio fevereiro februari',
  3: 'mar march märz mars marzo março maart',
  4: 'apr april avril abril aprile',
  5: 'may mai mayo maggio maio mei',
  6: 'jun june juni juin junio giugno junho',
  7: 'jul july juli juillet julio luglio julho',
  8: 'aug august août agosto augustus',
  9: 'sep september septembre septiembre settembre setembro',
  10: 'oct october oktober octobre octubre ottobre outubro',
  11: 'nov november novembre noviembre novembro',
  12: 'dec december dezember décembre diciembre dicembre dezembro',
});
