id: beaune
name: Beaune
nameKo: 본
localName: Beaune
aliases: [본느]
country: FR
area: western
lat: 47.024
lng: 4.8385
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [food, history, villages]
scene: vineyard
palette: golden
description:
  en: A hospital with a harlequin roof stands over miles of cellars. Grand cru villages are a bike ride away.
  ko: 화려한 타일 지붕 아래 와인 저장고가 이어져요. 자전거로 그랑 크뤼 포도밭을 달려요.
activities:
  - {en: Hospices, ko: 오스피스 드 본}
  - {en: Cellar tasting, ko: 와인 시음}
  - {en: Vineyard cycling, ko: 포도밭 자전거}
nearby:
  - {name: Meursault, nameKo: 뫼르소, lat: 46.978, lng: 4.77, travelMinutes: 15}
  - {name: Dijon, nameKo: 디종, lat: 47.3215, lng: 5.041, travelMinutes: 20}
passInfo:
  mainStation: Beaune
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: dijon-lyon-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {dijon: 0, beaune: 19, lyon: 122}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
