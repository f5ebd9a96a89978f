id: safranbolu
name: Safranbolu
nameKo: 사프란볼루
localName: Safranbolu
aliases: [샤프란볼루]
country: TR
area: southern
lat: 41.2447
lng: 32.6931
timezone: Europe/Istanbul
rank: 350
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, history]
scene: hill-town
palette: golden
description:
  en: Timbered Ottoman mansions fill a valley on the old caravan road. Sleep in one, and try the saffron lokum.
  ko: 옛 대상로 골짜기에 오스만 목조 저택이 가득해요. 고택에서 묵고 사프란 로쿰을 맛봐요.
activities:
  - {en: Ottoman houses, ko: 오스만 가옥}
  - {en: Hıdırlık Hill, ko: 흐드를륵 언덕}
nearby:
  - {name: Amasra, nameKo: 아마스라, lat: 41.7463, lng: 32.3863, travelMinutes: 110}
connections:
  - id: istanbul-safranbolu-bus
    mode: bus
    operatorId: metro-turizm
    calls: {istanbul: 0, safranbolu: 400}
    fareEur: 19
    isApproximate: true
