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
places:
  - id: hospices-de-beaune
    name: Hospices de Beaune
    nameKo: 오스피스 드 본
    kind: museum
    lat: 47.02194
    lng: 4.83667
    visitMinutes: 90
    description: {en: "Glazed roofs and a Last Judgement altarpiece", ko: "타일 지붕과 최후의 심판 제단화"}
  - id: notre-dame-de-beaune
    name: Notre-Dame de Beaune
    nameKo: 노트르담 성당
    kind: church
    lat: 47.0243
    lng: 4.83665
    visitMinutes: 20
    description: {en: "Tapestries of the life of the Virgin", ko: "성모의 생애를 짠 태피스트리"}
  - id: maison-joseph-drouhin
    name: Maison Joseph Drouhin
    nameKo: 조제프 드루앵
    kind: landmark
    lat: 47.02328
    lng: 4.83622
    visitMinutes: 90
    bookAhead: true
    description: {en: "Tastings in the dukes' old cellars", ko: "옛 공작의 저장고에서 하는 시음"}
  - id: clos-de-vougeot
    name: Clos de Vougeot
    nameKo: 클로 드 부조
    kind: castle
    lat: 47.17492
    lng: 4.95548
    visitMinutes: 90
    isExcursion: true
    description: {en: "The monks' giant presses among the vines", ko: "포도밭 속 수도사들의 압착장"}
  - id: la-table-du-square
    name: La Table du Square
    kind: restaurant
    lat: 47.02631
    lng: 4.83523
    visitMinutes: 75
    description: {en: "A farm-to-table bistro on the boulevard", ko: "산지 재료를 쓰는 대로변 비스트로"}
  - id: saturday-market
    name: Saturday Market
    nameKo: 토요 시장
    kind: market
    lat: 47.0226
    lng: 4.8374
    visitMinutes: 60
    closedOn: [mon, tue, wed, thu, fri, sun]
    description: {en: "Cheese and sausage outside the Hospices", ko: "오스피스 앞의 치즈와 소시지"}
