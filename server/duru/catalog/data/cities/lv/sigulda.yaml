id: sigulda
name: Sigulda
nameKo: 시굴다
localName: Sigulda
country: LV
area: eastern
lat: 57.1539
lng: 24.8544
timezone: Europe/Riga
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, family, friends]
tastes: [nature, history]
scene: forest
palette: autumn
description:
  en: Castles face each other across the wooded Gauja valley. A cable car crosses it, best in October colour.
  ko: 가우야 계곡을 사이에 두고 고성들이 마주 봐요. 단풍철 케이블카가 특히 아름다워요.
activities:
  - {en: Turaida Castle, ko: 투라이다성}
  - {en: Valley cable car, ko: 계곡 케이블카}
nearby:
  - {name: Cēsis, nameKo: 체시스, lat: 57.3119, lng: 25.2746, travelMinutes: 40}
  - {name: Riga, nameKo: 리가, lat: 56.9489, lng: 24.1064, travelMinutes: 70}
connections:
  - id: riga-sigulda-train
    mode: train
    operatorId: vivi
    calls: {riga: 0, sigulda: 68}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
places:
  - id: turaida-castle
    name: Turaida Castle
    nameKo: 투라이다성
    kind: castle
    lat: 57.18222
    lng: 24.85028
    visitMinutes: 120
    description: {en: "A red tower above the forest", ko: "숲 위로 솟은 붉은 벽돌 탑"}
  - id: sigulda-medieval-castle
    name: Sigulda Medieval Castle
    nameKo: 시굴다 고성
    kind: ruins
    lat: 57.16639
    lng: 24.85
    visitMinutes: 60
    description: {en: "The Sword Brothers' ruined fort", ko: "검의 형제 기사단의 성터"}
  - id: gutmans-cave
    name: Gutman's Cave
    nameKo: 구트마니스 동굴
    kind: nature
    lat: 57.17631
    lng: 24.84231
    visitMinutes: 30
    description: {en: "Sandstone carved with old graffiti", ko: "수백 년 낙서가 새겨진 동굴"}
  - id: sigulda-new-castle
    name: Sigulda New Castle
    nameKo: 시굴다 신성
    kind: palace
    lat: 57.16554
    lng: 24.85013
    visitMinutes: 40
    description: {en: "A prince's manor with craft workshops", ko: "공방이 딸린 귀족 저택"}
  - id: kaku-maja
    name: Kaķu Māja
    nameKo: 카추 마야
    kind: restaurant
    lat: 57.15626
    lng: 24.85129
    visitMinutes: 40
    description: {en: "A cheap canteen and bakery", ko: "저렴한 식당 겸 빵집"}
  - id: sigulda-market
    name: Sigulda Market
    nameKo: 시굴다 시장
    kind: market
    lat: 57.153
    lng: 24.8591
    visitMinutes: 20
