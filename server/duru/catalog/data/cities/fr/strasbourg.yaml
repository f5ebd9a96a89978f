id: strasbourg
name: Strasbourg
nameKo: 스트라스부르
localName: Strasbourg
aliases: [스트라스부르크]
country: FR
area: western
lat: 48.5818
lng: 7.7509
timezone: Europe/Paris
rank: 40
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [history, romance, food]
scene: cathedral
palette: sunset
description:
  en: A pink sandstone spire rises over timbered canals. In December the whole island is a market.
  ko: 분홍빛 대성당 아래로 목조 가옥과 운하가 이어져요. 12월에는 온 도시가 크리스마스 마켓이에요.
activities:
  - {en: Petite France, ko: 쁘띠 프랑스}
  - {en: Cathedral, ko: 대성당}
  - {en: Christmas market, ko: 크리스마스 마켓}
nearby:
  - {name: Colmar, nameKo: 콜마르, lat: 48.0775, lng: 7.3582, travelMinutes: 30}
  - {name: Obernai, nameKo: 오베르네, lat: 48.4623, lng: 7.4819, travelMinutes: 30}
passInfo:
  mainStation: Strasbourg
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and ICE trains need a seat reservation in France; TER trains do not.
    ko: 프랑스 구간의 TGV와 ICE는 좌석 예약이 필요하고 TER은 예약 없이 타요.
places:
  - id: strasbourg-cathedral
    name: Strasbourg Cathedral
    nameKo: 스트라스부르 대성당
    kind: church
    lat: 48.5815
    lng: 7.7502
    visitMinutes: 75
    description: {en: "A 142 m spire and an astronomical clock", ko: "142m 첨탑과 천문 시계"}
  - id: petite-france
    name: Petite France
    nameKo: 쁘띠 프랑스
    kind: district
    lat: 48.58092
    lng: 7.74063
    visitMinutes: 75
    description: {en: "The tanners' timbered houses on the water", ko: "물가에 늘어선 목조 가옥"}
  - id: ponts-couverts
    name: Ponts Couverts
    nameKo: 퐁 쿠베르
    kind: landmark
    lat: 48.5799
    lng: 7.73953
    visitMinutes: 20
    description: {en: "Medieval towers guard the river's arms", ko: "강을 지키는 중세 탑과 다리"}
  - id: barrage-vauban
    name: Barrage Vauban
    nameKo: 보방 댐
    kind: viewpoint
    lat: 48.57944
    lng: 7.73806
    visitMinutes: 30
    description: {en: "A free roof terrace facing the bridges", ko: "옥상에서 보는 쁘띠 프랑스"}
  - id: batorama
    name: Batorama
    nameKo: 바토라마 유람선
    kind: ride
    lat: 48.58204
    lng: 7.75014
    visitMinutes: 75
    description: {en: "Circles the island through two locks", ko: "갑문을 지나 구시가를 도는 배"}
  - id: palais-rohan
    name: Palais Rohan
    nameKo: 로앙 궁
    kind: palace
    lat: 48.581
    lng: 7.752
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Three museums in the bishops' palace", ko: "박물관 셋이 든 주교의 궁전"}
  - id: place-kleber
    name: Place Kléber
    nameKo: 클레베르 광장
    kind: square
    lat: 48.58339
    lng: 7.74578
    visitMinutes: 20
    description: {en: "Site of the great Christmas tree", ko: "대형 크리스마스트리가 서는 광장"}
  - id: place-gutenberg
    name: Place Gutenberg
    nameKo: 구텐베르크 광장
    kind: square
    lat: 48.58142
    lng: 7.74836
    visitMinutes: 20
    description: {en: "A carousel beside the printer's statue", ko: "회전목마와 인쇄술 발명가의 상"}
  - id: st-pauls-church
    name: St Paul's Church
    nameKo: 생폴 교회
    kind: church
    lat: 48.58639
    lng: 7.75972
    visitMinutes: 20
    description: {en: "Twin spires at a fork in the river", ko: "강이 갈라지는 곳의 쌍둥이 첨탑"}
  - id: parc-de-lorangerie
    name: Parc de l'Orangerie
    nameKo: 오랑주리 공원
    kind: park
    lat: 48.5919
    lng: 7.776
    visitMinutes: 60
    description: {en: "Storks nest above the boating lake", ko: "황새가 둥지를 트는 공원"}
  - id: european-parliament
    name: European Parliament
    nameKo: 유럽 의회
    kind: landmark
    lat: 48.5974
    lng: 7.76958
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "See the chamber free with your passport", ko: "여권이 있으면 본회의장 견학 무료"}
  - id: museum-of-modern-art
    name: Museum of Modern Art
    nameKo: 현대 미술관
    kind: gallery
    lat: 48.57944
    lng: 7.73611
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Arp and Doré in a glass nave", ko: "유리 건물 속 아르프와 도레"}
  - id: musee-de-loeuvre-notre-dame
    name: Musée de l'Œuvre Notre-Dame
    nameKo: 노트르담 박물관
    kind: museum
    lat: 48.58083
    lng: 7.75139
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The cathedral's original statues and plans", ko: "대성당의 원본 조각과 설계도"}
  - id: st-thomas-church
    name: St Thomas Church
    nameKo: 생토마 교회
    kind: church
    lat: 48.57972
    lng: 7.74528
    visitMinutes: 20
    description: {en: "Mozart played its Silbermann organ", ko: "모차르트가 연주한 오르간"}
  - id: place-de-la-republique
    name: Place de la République
    nameKo: 레퓌블리크 광장
    kind: square
    lat: 48.58778
    lng: 7.7525
    visitMinutes: 20
    description: {en: "German imperial buildings and magnolias", ko: "목련이 피는 독일 제국 시대 광장"}
  - id: tomi-ungerer-museum
    name: Tomi Ungerer Museum
    nameKo: 토미 웅게러 미술관
    kind: museum
    lat: 48.58569
    lng: 7.75514
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Drawings by the author of The Three Robbers", ko: "세 강도 작가의 그림책 원화"}
  - id: saint-pierre-le-jeune
    name: Saint-Pierre-le-Jeune
    nameKo: 생피에르르죈 교회
    kind: church
    lat: 48.58556
    lng: 7.74639
    visitMinutes: 20
    description: {en: "Painted walls and a tiny cloister", ko: "벽화와 작은 회랑이 있는 교회"}
  - id: historical-museum
    name: Historical Museum
    nameKo: 역사 박물관
    kind: museum
    lat: 48.58
    lng: 7.75083
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A city's life between France and Germany", ko: "프랑스와 독일 사이 도시의 역사"}
  - id: maison-kammerzell
    name: Maison Kammerzell
    nameKo: 메종 카메르젤
    kind: restaurant
    lat: 48.58195
    lng: 7.74977
    visitMinutes: 90
    description: {en: "Fish choucroute in a carved medieval house", ko: "조각 가득한 옛집의 슈크루트"}
  - id: maison-des-tanneurs
    name: Maison des Tanneurs
    nameKo: 메종 데 타뇌르
    kind: restaurant
    lat: 48.58141
    lng: 7.74181
    visitMinutes: 90
    description: {en: "Choucroute in a 1572 riverside tannery", ko: "1572년 물가 건물의 알자스 요리"}
  - id: chez-yvonne
    name: Chez Yvonne
    nameKo: 셰 이본
    kind: restaurant
    lat: 48.58276
    lng: 7.7495
    visitMinutes: 75
    description: {en: "A panelled winstub loved by presidents", ko: "대통령들이 찾던 알자스 선술집"}
  - id: flams
    name: Flam's
    nameKo: 플람스
    kind: restaurant
    lat: 48.58309
    lng: 7.7536
    visitMinutes: 60
    description: {en: "Thin tarte flambée, savoury or sweet", ko: "얇고 바삭한 타르트 플랑베"}
  - id: le-tire-bouchon
    name: Le Tire-Bouchon
    kind: restaurant
    lat: 48.58055
    lng: 7.75059
    visitMinutes: 75
    description: {en: "Baeckeoffe stew near the cathedral", ko: "대성당 옆의 알자스식 찜 요리"}
  - id: brasserie-des-haras
    name: Brasserie des Haras
    kind: restaurant
    lat: 48.57765
    lng: 7.74289
    visitMinutes: 90
    description: {en: "A spiral stair in the old royal stables", ko: "옛 왕실 마구간의 브라스리"}
  - id: galeries-lafayette
    name: Galeries Lafayette
    nameKo: 갤러리 라파예트
    kind: departmentStore
    lat: 48.58258
    lng: 7.74544
    visitMinutes: 60
    description: {en: "The main department store, by Place Kléber", ko: "클레베르 광장 옆 백화점"}
  - id: comptoir-des-vignerons-alsaciens
    name: Comptoir des Vignerons Alsaciens
    kind: store
    lat: 48.581
    lng: 7.74825
    visitMinutes: 20
    description: {en: "Riesling sold by the growers themselves", ko: "생산자가 직접 파는 알자스 와인"}
  - id: naegel
    name: Naegel
    nameKo: 네겔
    kind: store
    lat: 48.58255
    lng: 7.74906
    visitMinutes: 20
    description: {en: "Kougelhopf and pâté in pastry to take away", ko: "쿠글로프를 사 가기 좋은 노포"}
  - id: place-des-halles
    name: Place des Halles
    nameKo: 플라스 데 알
    kind: departmentStore
    lat: 48.5861
    lng: 7.7425
    visitMinutes: 60
    description: {en: "A mall with a supermarket near the station", ko: "슈퍼마켓이 있는 역 근처 쇼핑몰"}
