id: florence
name: Florence
nameKo: 피렌체
localName: Firenze
aliases: [플로렌스]
country: IT
area: southern
lat: 43.7715
lng: 11.2542
timezone: Europe/Rome
rank: 9
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [art, history, romance, food, shopping]
scene: cathedral
palette: golden
description:
  en: The Renaissance packed under one red dome. Days end with sunset over the Arno and a T-bone steak.
  ko: 붉은 두오모 아래 르네상스의 걸작이 모여 있어요. 언덕에서 노을을 보고 티본스테이크를 즐겨요.
activities:
  - {en: Duomo climb, ko: 두오모 쿠폴라}
  - {en: Uffizi, ko: 우피치 미술관}
  - {en: Piazzale Michelangelo, ko: 미켈란젤로 광장}
nearby:
  - {name: Pisa, nameKo: 피사, lat: 43.719, lng: 10.4, travelMinutes: 60}
  - {name: Siena, nameKo: 시에나, lat: 43.3184, lng: 11.3316, travelMinutes: 75}
  - {name: San Gimignano, nameKo: 산지미냐노, lat: 43.4677, lng: 11.0432, travelMinutes: 90}
passInfo:
  mainStation: Firenze Santa Maria Novella
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
