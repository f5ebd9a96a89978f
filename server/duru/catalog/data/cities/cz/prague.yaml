id: prague
name: Prague
nameKo: 프라하
localName: Praha
country: CZ
area: central
lat: 50.0875
lng: 14.4213
timezone: Europe/Prague
rank: 5
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [history, romance, nightlife, art]
scene: river-city
palette: sunset
description:
  en: Red roofs and spires line the Vltava. Cross Charles Bridge at dawn, then return for the floodlit castle.
  ko: 블타바강을 따라 붉은 지붕과 첨탑이 이어져요. 카를교는 새벽에, 프라하성은 밤에 가장 예뻐요.
activities:
  - {en: Charles Bridge, ko: 카를교}
  - {en: Prague Castle, ko: 프라하성}
  - {en: Czech beer, ko: 체코 맥주}
nearby:
  - {name: Kutná Hora, nameKo: 쿠트나호라, lat: 49.9484, lng: 15.2682, travelMinutes: 55}
  - {name: Karlovy Vary, nameKo: 카를로비바리, lat: 50.2251, lng: 12.8823, travelMinutes: 130}
  - {name: Karlštejn Castle, nameKo: 카를슈테인성, lat: 49.9395, lng: 14.1879, travelMinutes: 45}
passInfo:
  mainStation: Praha hlavní nádraží
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on most České dráhy trains; RegioJet requires one.
    ko: 체코 철도는 대부분 예약이 선택이고 레지오젯은 예약이 필요해요.
