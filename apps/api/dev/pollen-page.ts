export interface PageDay {
  /** YYYY-MM-DD. */
  date: string;
  word: string;
  /** Present only on a measured day. */
  indexText?: string;
}

export interface PagePlant {
  title: string;
  days: PageDay[];
}

export interface PageStation {
  name: string;
  plants: PagePlant[];
}

const FIRST_STATION_ID = 1;

function renderField(name: string, text: string, label?: string): string {
  return `<div class="field-field-${name} field-type-string field-label-${label ? 'above' : 'hidden'}">
    ${label ? `<div class="field-label">${label}</div>` : ''}
    <div class="field-item">${text}</div>
  </div>`;
}

function renderDay({ date, word, indexText }: PageDay): string {
  const dateText = `${date.split('-').reverse().join('.')}.`;
  return `<div class="field-item"><div class="paragraph paragraph--type--mjerenje">
    <div class="mjerenje-container">
      <div class="left">${renderField('datum-mjerenja', dateText, 'Datum mjerenja')}</div>
      <div class="right">
        ${renderField('vrijednost-tekst', word)}
        ${indexText === undefined ? '' : renderField('vrijednost', indexText)}
      </div>
    </div>
  </div></div>`;
}

function renderPlant({ title, days }: PagePlant): string {
  const heading = `<div class="field-item"><article><h2> <span>${title}</span>\n</h2></article></div>`;
  return `<div class="paragraph paragraph--type--biljka-grupa">
    <div class="biljka-naslov">${heading}</div>
    <div class="glavno-mjerenje"><div class="field-items">${days.map(renderDay).join('')}</div></div>
    <div class="opis-biljke">${heading}</div>
  </div>`;
}

export function renderStation({ name, plants }: PageStation): string {
  return `<div class="views-field views-field-title">${name}</div>${plants.map(renderPlant).join('')}`;
}

/** Renders the institute's page: a selector of `stations`, and the station that `stationId` selects. */
export function renderPollenPage(stations: readonly PageStation[], stationId: unknown): string {
  const options = stations.map(
    ({ name }, index) => `<option value="${index + FIRST_STATION_ID}">${name}</option>`,
  );
  const station = stations[Number(stationId) - FIRST_STATION_ID];
  return `<!doctype html><html lang="hr"><meta charset="utf-8"><title>Peludna prognoza</title>
    <div class="view-peludna-prognoza">
      <select name="title"><option value="All">Izaberi grad</option>${options.join('')}</select>
      ${station ? renderStation(station) : ''}
    </div></html>`;
}
