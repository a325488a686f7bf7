# Sample cards for development. The first has expired and is never shown.
- id: sample-expired
  screen: air
  title:
    en: 'Sample partner: an expired offer'
    hr: 'Ogledni partner: istekla ponuda'
  image: sample-bicycle.png
  targetUrl: https://example.com/expired
  validFrom: 2019-01-01T00:00:00+01:00
  validTo: 2020-01-01T00:00:00+01:00

- id: sample-bicycle
  screen: air
  title:
    en: 'Sample partner: city bikes'
    hr: 'Ogledni partner: gradski bicikli'
  image: sample-bicycle.png
  targetUrl: https://example.com/bicycles
  validFrom: 2020-01-01T00:00:00+01:00
  validTo: 2100-01-01T00:00:00+01:00

- id: sample-glasses
  screen: pollen
  title:
    en: 'Sample partner: sunglasses'
    hr: 'Ogledni partner: sunčane naočale'
  image: sample-glasses.png
  targetUrl: https://example.com/sunglasses
  validFrom: 2020-01-01T00:00:00+01:00
  validTo: 2100-01-01T00:00:00+01:00
