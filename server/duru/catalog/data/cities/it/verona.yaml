id: verona
name: Verona
nameKo: 베로나
localName: Verona
country: IT
area: southern
lat: 45.442
lng: 10.997
timezone: Europe/Rome
rank: 70
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, friends]
tastes: [romance, history, art]
scene: river-city
palette: sunset
description:
  en: Romeo and Juliet's city curls inside a bend of the Adige. In summer, opera fills the Roman arena.
  ko: 로미오와 줄리엣의 무대가 된 도시예요. 여름밤에는 로마 원형 극장에서 오페라가 열려요.
activities:
  - {en: Arena opera, ko: 아레나 오페라}
  - {en: Juliet's House, ko: 줄리엣의 집}
  - {en: Castel San Pietro, ko: 산 피에트로 언덕}
nearby:
  - {name: Sirmione, nameKo: 시르미오네, lat: 45.4925, lng: 10.6083, travelMinutes: 60}
  - {name: Mantua, nameKo: 만토바, lat: 45.1595, lng: 10.796, travelMinutes: 50}
passInfo:
  mainStation: Verona Porta Nuova
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
