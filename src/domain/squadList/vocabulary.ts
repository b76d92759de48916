// Keywords in nb, en, es, fr, de, pt, sv, da, nl, ko, fi, pl, cs, hu, it and el.
// Matching ignores letter case, diacritics, spaces and punctuation.

function splitWords(text: string): string[] {
  const decomposedText = text.toLowerCase().normalize('NFD');
  return decomposedText.replace(/[\u0300-\u036f]/g, '').match(/\p{L}+|#/gu) ?? [];
}

const createKeywordSet = (keywords: string) =>
  new Set(keywords.split(/\s+/).map((keyword) => splitWords(keyword).join('')));

const createAlternation = (keywords: string) => `(?:${keywords.split(/\s+/).join('|')})`;

// In order of precedence: "Phone number" is ignored and "Player number" is a number.
const COLUMN_KEYWORDS = {
  ignored: createKeywordSet(`born birth birthday birthdate dob date year age phone mobile tel email
    mail position pos parent guardian size row index id licence license goals født
    fødselsdato fødselsår alder telefon mobil e-post posisjon foresatt född födelsedatum ålder edad
    nacimiento posición correo naissance poste téléphone geburtsdatum jahrgang alter idade
    nascimento posição telefone leeftijd geboortedatum positie telefoon 나이 생년월일 포지션 연락처
    순번 연번 ikä syntymäaika pelipaikka puhelin wiek urodzenia pozycja lp věk narození pozice
    pořadí kor életkor születési poszt sorszám età nascita ruolo telefono ηλικία γέννησης θέση
    τηλέφωνο α/α club klubb klub verein team lag group gruppe school city address adresse status role
    rolle answer svar mål tore buts goles points mother father mor far mutter vater madre padre`),
  shirtNumber: createKeywordSet(`shirt jersey squad-number drakt draktnummer draktnr dorsal camiseta
    maillot trikot trikotnummer trikotnr rückennummer camisola camisa tröja tröjnummer tröjnr trøje
    trøjenummer trøjenr rygnummer rugnummer rugnr shirtnummer 등번호 배번 pelinumero paita koszulka
    koszulki dres dresu mez mezszám maglia φανέλα φανέλας`),
  number: createKeywordSet(`# n no nr num nro number nummer número numer 번호 číslo č szám αριθμός
    αρ νούμερο`),
  fullName: createKeywordSet(`full-name fullt-navn fulde-navn nombre-completo nome-completo
    nom-complet volledige-naam koko-nimi celé-jméno teljes-név 성명 ονοματεπώνυμο`),
  firstName: createKeywordSet(`first given forename fornavn förnamn prénom vorname primeiro próprio
    voornaam roepnaam etunimi imię křestní keresztnév utónév`),
  lastName: createKeywordSet(`last family surname etternavn efternavn efternamn apellido apellidos
    famille 성 vezetéknév családnév nachname familienname apelido sobrenome último achternaam sukunimi
    nazwisko příjmení cognome επώνυμο επίθετο`),
  name: createKeywordSet(`name names navn namn nombre nom nome naam 이름 선수명 nimi jméno név neve
    όνομα spillernavn spielername`),
  player: createKeywordSet(`player spiller spelare jugador jugadora joueur joueuse spieler spielerin
    jogador jogadora atleta speler speelster 선수 pelaaja zawodnik zawodniczka hráč hráčka játékos
    giocatore giocatrice παίκτης παίκτρια athlete child barn kind participant deltaker utøver who wer`),
};

export type ColumnRole = keyof typeof COLUMN_KEYWORDS;

const COLUMN_ROLES = Object.keys(COLUMN_KEYWORDS) as ColumnRole[];
const findRole = (word: string) => COLUMN_ROLES.find((role) => COLUMN_KEYWORDS[role].has(word));
const CONJUNCTIONS = 'and og och y et und e en ja i a és και';
const HEADER_STOP_WORDS = createKeywordSet(
  `${CONJUNCTIONS} of s de del du da do di la na member medlem`,
);

export const CONJUNCTION_PATTERN = new RegExp(` ${createAlternation(`& ${CONJUNCTIONS}`)} `);

const AGE_UNITS =
  createAlternation(`years? yrs? år años ans [Jj]ahre anos jaar 살 세 vuotta lat let éves
  anni ετών`);
export const AGE_PATTERN = new RegExp(`\\b\\d\\d? ?${AGE_UNITS}(?![^\\s).,;])`, 'g');

const DETAIL_LABELS = createAlternation(`born dob født född geb jg jahrgang née? nacid[oa] ur nar
  szül synt tel tél tlf puh phone mob mobile? handy τηλ`);
/** Matches the label before a birth date or phone number; "F." is an initial, "f." is a label. */
export const DETAIL_LABEL_PATTERNS = [
  new RegExp(` ${DETAIL_LABELS}[.:]{0,2}(?= ?(?:\\+|\\d{3}|\\d\\d?[ ./-]\\d))`, 'gi'),
  / [bf]\.(?= ?\d{4})/g,
];

// Never part of a name, so they are removed even where no punctuation separates them from it.
const POSITION_MARKS = `gk mv tw lw rw lb rb cb goalkeeper goalie keeper målvakt målmand torwart
  torhüter torhüterin gardien gardienne guarda-redes goleiro 골키퍼 maalivahti bramkarz brankář
  portiere τερματοφύλακας`;
export const POSITION_MARK_PATTERN = new RegExp(
  `(?:^|\\s)${createAlternation(POSITION_MARKS)}(?!\\S)`,
  'gi',
);

// Omits "Tor" (de) and "Line" (en), which are common Nordic first names.
const POSITION_KEYWORDS = createKeywordSet(`${POSITION_MARKS} goalkeepers keepers captain field left
  right centre center wing wings back backs pivot pivots line-player mål målvakter kaptein venstre
  høyre kant ving linje strek bakspiller midtback utespiller utespillere vänster höger mittnia
  mittsexa utespelare højre fløj streg portero portera extremo lateral central pivote izquierdo
  derecho ailier ailière arrière demi gauche droit feld feldspieler linksaußen rechtsaußen
  rückraum kreis kreisläufer ponta doelman hoek opbouw cirkel 피벗 레프트윙 라이트윙 센터백 laita viiva
  skrzydłowy rozgrywający obrotowy křídlo spojka kapus szélső átlövő irányító beálló terzino
  centrale εξτρέμ πίβοτ`);

const TITLE_KEYWORDS = createKeywordSet(`squad team roster lineup players list match coach girls
  boys lag laget tropp troppen spillere kamp trener jenter gutter trupp truppen tränare flickor
  pojkar hold holdet trup træner piger drenge equipo plantilla convocatoria jugadores entrenador
  équipe effectif joueurs joueuses entraîneur liste mannschaft aufstellung trainer equipa plantel
  convocados jogadores treinador selectie spelers opstelling 명단 선수명단 팀 joukkue kokoonpano pelaajat
  valmentaja drużyna skład kadra zawodnicy tým soupiska sestava hráči csapat keret névsor játékosok
  squadra convocati giocatori allenatore lista ομάδα ρόστερ σύνθεση παίκτες προπονητής total totalt
  totaal totale summe gesamt 합계 yhteensä razem celkem összesen σύνολο thanks regards hilsen mvh
  hälsningar saludos grüße groeten terveisin pozdrawiam grazie hi hello hei hej hallo hola
    bonjour salut ciao ahoj cześć page side seite members medlemmer please remember bring husk bitte`);

// Not sufficient alone, because several are also personal names (Kader, Domingo, Sunday).
const TITLE_HINT_KEYWORDS = createKeywordSet(`kader jugend vs cup handball håndball handboll
  håndbold saturday sunday lørdag søndag lördag söndag sábado domingo samedi dimanche samstag
  sonntag zaterdag zondag 토요일 일요일 lauantai sunnuntai sobota niedziela neděle szombat vasárnap
  sabato domenica σάββατο`);

export const STAFF_PATTERN =
  /(coach|manager|tr(e|æ|ä|ai)n[ae]re?|leder|betreuer|entrenador|entraîneur|valmentaja|allenatore)(?![\w@])/i;
const KEYWORDS = { title: TITLE_KEYWORDS, titleHint: TITLE_HINT_KEYWORDS };
// Stems of a guardian's column, and of a membership number.
const IGNORED_HEADER_PATTERN =
  /[ck]onta[ck]t|foresat|for.ld|eltern|respons|ouder|^me(mber|dlem)n[our]/;

/** Returns null unless headerText is known. isLenient allows unknown words beside a name header. */
export function getColumnRole(headerText: string, isLenient = false): ColumnRole | null {
  const words = splitWords(headerText);
  if (IGNORED_HEADER_PATTERN.test(words.join(''))) return 'ignored';
  const roles = words.filter((word) => !HEADER_STOP_WORDS.has(word)).map(findRole);
  const role = COLUMN_ROLES.find((other) => roles.includes(other)) ?? null;
  const isKnown =
    role === 'ignored' || roles.every(Boolean) || (isLenient && /name/i.test(`${role}`));
  // "Nombre y apellidos" and "Imię i nazwisko" are one column.
  const isCombined = roles.includes('firstName') || CONJUNCTION_PATTERN.test(words.join(' '));
  if (role !== 'ignored' && isCombined && roles.includes('lastName')) return 'fullName';
  return findRole(words.join('')) ?? (isKnown ? role : null);
}

/** Whether text is a header such as "No Name Club", which a PDF copies with single spaces. */
export function isCollapsedHeader(text: string): boolean {
  const roles = /[\d\t:;,|]| {2}/.test(text.trim()) ? [] : splitWords(text).map(findRole);
  const hasOtherColumn = roles.includes('ignored') || !(roles.at(-1) || hasKeyword('title', text));
  return hasOtherColumn && /name|player/i.test(roles.slice(0, 2).join());
}

export function isPosition(text: string): boolean {
  const words = splitWords(text);
  if (POSITION_KEYWORDS.has(words.join(''))) return true;
  return words.length > 0 && words.every((word) => POSITION_KEYWORDS.has(word));
}

export const hasKeyword = (kind: keyof typeof KEYWORDS, text: string) =>
  splitWords(text).some((word) => KEYWORDS[kind].has(word));
