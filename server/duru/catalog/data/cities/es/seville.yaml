id: seville
name: Seville
nameKo: 세비야
localName: Sevilla
aliases: [세빌, 세비아]
country: ES
area: southern
lat: 37.3886
lng: -5.9953
timezone: Europe/Madrid
rank: 22
nights: {min: 2, usual: 2, max: 4}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple, family, friends]
tastes: [history, romance, food, nightlife]
scene: cathedral
palette: golden
description:
  en: Orange trees shade a Mudéjar palace and a vast cathedral. After dark, flamenco takes over.
  ko: 오렌지 나무 사이로 대성당과 알카사르가 서 있어요. 밤에는 본고장 플라멩코를 만나요.
activities:
  - {en: Plaza de España, ko: 스페인 광장}
  - {en: Real Alcázar, ko: 알카사르}
  - {en: Flamenco, ko: 플라멩코}
nearby:
  - {name: Córdoba, nameKo: 코르도바, lat: 37.8815, lng: -4.779, travelMinutes: 45}
  - {name: Cádiz, nameKo: 카디스, lat: 36.531, lng: -6.296, travelMinutes: 100}
  - {name: Ronda, nameKo: 론다, lat: 36.7423, lng: -5.1664, travelMinutes: 135}
passInfo:
  mainStation: Sevilla Santa Justa
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
places:
  - id: real-alcazar
    name: Real Alcázar
    nameKo: 세비야 알카사르
    kind: palace
    lat: 37.38443
    lng: -5.99119
    visitMinutes: 150
    bookAhead: true
    description: {en: "Mudéjar courts and orange gardens", ko: "무데하르 궁전과 오렌지 정원"}
  - id: seville-cathedral
    name: Seville Cathedral
    nameKo: 세비야 대성당
    kind: church
    lat: 37.38574
    lng: -5.9931
    visitMinutes: 80
    bookAhead: true
    description: {en: "Columbus's tomb in the largest Gothic church", ko: "콜럼버스가 잠든 최대의 고딕 성당"}
  - id: plaza-de-espana
    name: Plaza de España
    nameKo: 스페인 광장
    kind: square
    lat: 37.37656
    lng: -5.98618
    visitMinutes: 75
    description: {en: "Tiled alcoves, a canal and street flamenco", ko: "타일 벤치와 운하, 거리의 플라멩코"}
  - id: giralda
    name: Giralda
    nameKo: 히랄다 탑
    kind: viewpoint
    lat: 37.38614
    lng: -5.99238
    visitMinutes: 40
    description: {en: "Ramps, not stairs, climb the old minaret", ko: "경사로로 오르는 옛 이슬람 첨탑"}
  - id: setas-de-sevilla
    name: Setas de Sevilla
    nameKo: 메트로폴 파라솔
    kind: viewpoint
    lat: 37.39325
    lng: -5.99188
    visitMinutes: 60
    description: {en: "A walkway on giant wooden mushrooms", ko: "거대한 버섯 지붕 위 노을 산책"}
  - id: santa-cruz
    name: Santa Cruz
    nameKo: 산타 크루스 지구
    kind: district
    lat: 37.38524
    lng: -5.99011
    visitMinutes: 75
    description: {en: "White lanes of the old Jewish quarter", ko: "옛 유대인 지구의 하얀 골목"}
  - id: torre-del-oro
    name: Torre del Oro
    nameKo: 황금의 탑
    kind: landmark
    lat: 37.38246
    lng: -5.9963
    visitMinutes: 30
    description: {en: "Twelve-sided watchtower on the river", ko: "강을 지키던 12각형 망루"}
  - id: casa-de-pilatos
    name: Casa de Pilatos
    nameKo: 필라토의 집
    kind: palace
    lat: 37.39027
    lng: -5.98699
    visitMinutes: 60
    description: {en: "Alcázar-grade tiles without the queue", ko: "줄 서지 않고 보는 타일 저택"}
  - id: maria-luisa-park
    name: María Luisa Park
    nameKo: 마리아 루이사 공원
    kind: park
    lat: 37.37574
    lng: -5.98889
    visitMinutes: 60
    description: {en: "Shaded avenues and tiled fountains", ko: "마차가 다니는 그늘진 공원"}
  - id: triana
    name: Triana
    nameKo: 트리아나
    kind: district
    lat: 37.38633
    lng: -6.00237
    visitMinutes: 75
    description: {en: "Potters and flamenco across the bridge", ko: "다리 건너 도자기와 플라멩코 동네"}
  - id: maestranza-bullring
    name: Maestranza Bullring
    nameKo: 마에스트란사 투우장
    kind: landmark
    lat: 37.38596
    lng: -5.99841
    visitMinutes: 50
    description: {en: "The white and ochre ring of Carmen", ko: "오페라 카르멘의 무대"}
  - id: flamenco-dance-museum
    name: Flamenco Dance Museum
    nameKo: 플라멩코 박물관
    localName: Museo del Baile Flamenco
    kind: theatre
    lat: 37.38905
    lng: -5.99123
    visitMinutes: 75
    bookAhead: true
    description: {en: "Nightly shows in a small courtyard", ko: "작은 안뜰에서 보는 저녁 공연"}
  - id: el-salvador
    name: El Salvador
    nameKo: 살바도르 성당
    kind: church
    lat: 37.38998
    lng: -5.9926
    visitMinutes: 30
    description: {en: "Baroque gold on the cathedral ticket", ko: "대성당 통합권으로 보는 바로크 성당"}
  - id: palacio-de-las-duenas
    name: Palacio de las Dueñas
    nameKo: 두에냐스 궁전
    kind: palace
    lat: 37.39472
    lng: -5.98917
    visitMinutes: 60
    description: {en: "The Duchess of Alba's flowering home", ko: "꽃으로 덮인 알바 공작가의 저택"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 세비야 미술관
    kind: gallery
    lat: 37.39265
    lng: -6.00013
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Murillo in a convent church", ko: "수도원에 걸린 무리요의 그림"}
  - id: archive-of-the-indies
    name: Archive of the Indies
    nameKo: 인디아스 고문서관
    kind: museum
    lat: 37.38472
    lng: -5.99309
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Papers of the Spanish Americas; free", ko: "신대륙 항해 기록, 무료입장"}
  - id: la-macarena
    name: La Macarena
    nameKo: 마카레나 성당
    kind: church
    lat: 37.4025
    lng: -5.98944
    visitMinutes: 30
    description: {en: "Holy Week's weeping Virgin", ko: "성주간 행렬의 눈물 흘리는 성모"}
  - id: lebrija-palace
    name: Lebrija Palace
    nameKo: 레브리하 궁전
    kind: palace
    lat: 37.39213
    lng: -5.99382
    visitMinutes: 50
    description: {en: "Floors of real Roman mosaic", ko: "바닥이 진짜 로마 모자이크"}
  - id: royal-tobacco-factory
    name: Royal Tobacco Factory
    nameKo: 옛 왕립 담배 공장
    kind: landmark
    lat: 37.38069
    lng: -5.99083
    visitMinutes: 20
    description: {en: "Carmen's workplace, now the university", ko: "카르멘이 일하던 곳, 지금은 대학"}
  - id: italica
    name: Itálica
    nameKo: 이탈리카
    kind: ruins
    lat: 37.44389
    lng: -6.04667
    visitMinutes: 100
    closedOn: [mon]
    description: {en: "Roman arena in Trajan's home town", ko: "트라야누스 황제 고향의 경기장"}
  - id: plaza-de-america
    name: Plaza de América
    nameKo: 아메리카 광장
    kind: square
    lat: 37.3716
    lng: -5.98739
    visitMinutes: 25
    description: {en: "White doves between Expo pavilions", ko: "흰 비둘기가 모이는 박람회 광장"}
  - id: san-luis-de-los-franceses
    name: San Luis de los Franceses
    nameKo: 산 루이스 성당
    kind: church
    lat: 37.39838
    lng: -5.98831
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "A dizzying Jesuit baroque rotunda", ko: "어지러울 만큼 화려한 원형 성당"}
  - id: hospital-de-la-caridad
    name: Hospital de la Caridad
    nameKo: 자선 병원
    kind: church
    lat: 37.384
    lng: -5.99539
    visitMinutes: 40
    description: {en: "Murillos beside two grim vanitas scenes", ko: "무리요의 그림이 걸린 예배당"}
  - id: murillo-gardens
    name: Murillo Gardens
    nameKo: 무리요 정원
    kind: park
    lat: 37.38346
    lng: -5.98791
    visitMinutes: 25
    description: {en: "Giant figs along the Alcázar wall", ko: "알카사르 담장 옆 고목 정원"}
  - id: el-rinconcillo
    name: El Rinconcillo
    nameKo: 엘 링콘시요
    kind: bar
    lat: 37.39337
    lng: -5.98824
    visitMinutes: 45
    description: {en: "Since 1670; the bill is chalked on the bar", ko: "분필로 계산하는 1670년 주점"}
  - id: bodeguita-romero
    name: Bodeguita Romero
    nameKo: 보데기타 로메로
    kind: bar
    lat: 37.38707
    lng: -5.99566
    visitMinutes: 45
    description: {en: "Known for its pringá roll", ko: "고기 샌드위치 프링가의 명가"}
  - id: las-teresas
    name: Las Teresas
    nameKo: 라스 테레사스
    kind: bar
    lat: 37.38599
    lng: -5.9893
    visitMinutes: 45
    description: {en: "Hand-cut ham in Santa Cruz", ko: "산타 크루스의 하몬 노포"}
  - id: los-coloniales
    name: Los Coloniales
    nameKo: 로스 콜로니알레스
    kind: restaurant
    lat: 37.39157
    lng: -5.98949
    visitMinutes: 75
    description: {en: "Big, cheap tapas; put your name down", ko: "양 많고 저렴한 타파스"}
  - id: eslava
    name: Eslava
    nameKo: 에슬라바
    kind: restaurant
    lat: 37.39755
    lng: -5.99692
    visitMinutes: 75
    description: {en: "Prize-winning tapas in San Lorenzo", ko: "수상작 타파스를 내는 식당"}
  - id: casa-roman
    name: Casa Román
    kind: bar
    lat: 37.38514
    lng: -5.98968
    visitMinutes: 45
    description: {en: "Sherry and jamón on a small square", ko: "작은 광장의 셰리와 하몬"}
  - id: confiteria-la-campana
    name: Confitería La Campana
    nameKo: 라 캄파나
    kind: bakery
    lat: 37.38526
    lng: -5.99408
    visitMinutes: 20
    description: {en: "Cakes and candied fruit since 1885", ko: "1885년에 문을 연 제과점"}
  - id: calle-sierpes
    name: Calle Sierpes
    nameKo: 시에르페스 거리
    kind: shoppingStreet
    lat: 37.39131
    lng: -5.99463
    visitMinutes: 60
    description: {en: "Fans and shawls under summer awnings", ko: "부채와 숄을 파는 중심 상점가"}
  - id: triana-market
    name: Triana Market
    nameKo: 트리아나 시장
    kind: market
    lat: 37.38575
    lng: -6.00357
    visitMinutes: 45
    description: {en: "Tiled stalls over a ruined castle", ko: "옛 성터 위의 타일 시장"}
  - id: calle-feria
    name: Calle Feria
    nameKo: 페리아 거리
    kind: market
    lat: 37.39757
    lng: -5.99141
    visitMinutes: 45
    description: {en: "Vintage shops and a Thursday flea market", ko: "목요일마다 벼룩시장이 서는 길"}
  - id: calle-san-jacinto
    name: Calle San Jacinto
    nameKo: 산 하신토 거리
    kind: shoppingStreet
    lat: 37.38327
    lng: -6.00579
    visitMinutes: 45
    description: {en: "Triana's main street, near the potteries", ko: "도자기 골목 옆 트리아나 중심가"}
