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
