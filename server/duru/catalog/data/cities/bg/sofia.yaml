id: sofia
name: Sofia
nameKo: 소피아
localName: София
country: BG
area: eastern
lat: 42.6977
lng: 23.3219
timezone: Europe/Sofia
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, food]
scene: cathedral
palette: golden
description:
  en: Gold domes stand against Mount Vitosha, and Roman streets run under the metro. Rila Monastery is a day trip.
  ko: 비토샤산을 배경으로 황금 돔이 빛나고 지하철역엔 로마 유적이 있어요. 릴라 수도원도 가까워요.
activities:
  - {en: Nevsky Cathedral, ko: 넵스키 대성당}
  - {en: Rila Monastery, ko: 릴라 수도원}
  - {en: Vitosha Boulevard, ko: 비토샤 거리}
nearby:
  - {name: Rila Monastery, nameKo: 릴라 수도원, lat: 42.1333, lng: 23.3403, travelMinutes: 120}
  - {name: Plovdiv, nameKo: 플로브디프, lat: 42.1466, lng: 24.751, travelMinutes: 130}
passInfo:
  mainStation: Sofia Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Express trains and sleepers need a reservation; local trains do not.
    ko: 급행열차와 침대차는 예약이 필요하고 완행열차는 예약 없이 타요.
connections:
  - id: sofia-thessaloniki-bus
    mode: bus
    operatorId: flixbus
    calls: {sofia: 0, thessaloniki: 285}
    fareEur: 22
    isApproximate: true
  - id: sofia-bucharest-bus
    mode: bus
    operatorId: flixbus
    calls: {sofia: 0, bucharest: 420}
    fareEur: 22
    isApproximate: true
  - id: istanbul-sofia-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, sofia: 80}
    fareEur: 130
    isApproximate: true
  - id: vienna-sofia-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, sofia: 95}
    fareEur: 120
    isApproximate: true
  - id: athens-sofia-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, sofia: 80}
    fareEur: 90
    isApproximate: true
places:
  - id: alexander-nevsky-cathedral
    name: Alexander Nevsky Cathedral
    nameKo: 알렉산드르 넵스키 대성당
    kind: church
    lat: 42.69584
    lng: 23.33297
    visitMinutes: 45
    description: {en: "Gold domes, with icons in the crypt", ko: "황금 돔이 빛나는 소피아의 상징"}
  - id: rila-monastery
    name: Rila Monastery
    nameKo: 릴라 수도원
    kind: church
    lat: 42.13333
    lng: 23.34028
    visitMinutes: 360
    isExcursion: true
    description: {en: "Striped arcades and frescoes in the mountains", ko: "산속의 줄무늬 회랑과 프레스코화"}
  - id: boyana-church
    name: Boyana Church
    nameKo: 보야나 교회
    kind: church
    lat: 42.64467
    lng: 23.26617
    visitMinutes: 60
    description: {en: "Lifelike frescoes from 1259", ko: "1259년에 그린 생생한 벽화"}
  - id: st-george-rotunda
    name: St George Rotunda
    nameKo: 성 게오르기 교회
    kind: church
    lat: 42.69686
    lng: 23.32286
    visitMinutes: 20
    description: {en: "A 4th-century church in a courtyard", ko: "건물 안뜰에 숨은 4세기 교회"}
  - id: serdica-ruins
    name: Serdica Ruins
    nameKo: 세르디카 유적
    kind: ruins
    lat: 42.698
    lng: 23.322
    visitMinutes: 30
    description: {en: "Roman streets at the metro entrance", ko: "지하철역에서 만나는 로마 거리"}
  - id: ivan-vazov-national-theatre
    name: Ivan Vazov National Theatre
    nameKo: 이반 바조프 국립 극장
    kind: theatre
    lat: 42.69417
    lng: 23.32656
    visitMinutes: 20
    description: {en: "Red and gold, with chess players out front", ko: "분수 공원 앞 붉은 극장"}
  - id: russian-church
    name: Russian Church
    nameKo: 러시아 정교회
    kind: church
    lat: 42.6957
    lng: 23.3291
    visitMinutes: 15
    description: {en: "People leave written wishes in the crypt", ko: "소원 쪽지를 넣는 작은 황금 교회"}
  - id: st-sophia-church
    name: St Sophia Church
    nameKo: 성 소피아 교회
    kind: church
    lat: 42.69652
    lng: 23.33152
    visitMinutes: 40
    description: {en: "The city's namesake, above ancient tombs", ko: "도시 이름이 유래한 6세기 교회"}
  - id: st-nedelya-church
    name: St Nedelya Church
    nameKo: 성 네델리야 교회
    kind: church
    lat: 42.69678
    lng: 23.32155
    visitMinutes: 15
    description: {en: "Candlelit murals at the centre of town", ko: "도심 한복판의 정교회"}
  - id: banya-bashi-mosque
    name: Banya Bashi Mosque
    nameKo: 바냐 바시 모스크
    kind: church
    lat: 42.69951
    lng: 23.32258
    visitMinutes: 15
    description: {en: "An Ottoman mosque over hot springs", ko: "온천 위에 세운 오스만 사원"}
  - id: sofia-history-museum
    name: Sofia History Museum
    nameKo: 소피아 역사 박물관
    kind: museum
    lat: 42.69937
    lng: 23.32356
    visitMinutes: 60
    description: {en: "The striped old baths; hot taps outside", ko: "온천수가 나오는 옛 목욕탕 건물"}
  - id: national-archaeological-museum
    name: National Archaeological Museum
    nameKo: 국립 고고학 박물관
    kind: museum
    lat: 42.69633
    lng: 23.32456
    visitMinutes: 75
    description: {en: "Thracian gold in a former mosque", ko: "옛 모스크 속 트라키아 황금"}
  - id: sofia-synagogue
    name: Sofia Synagogue
    nameKo: 소피아 시나고그
    kind: church
    lat: 42.70028
    lng: 23.32101
    visitMinutes: 30
    closedOn: [sat]
    description: {en: "A Sephardic hall with a giant chandelier", ko: "거대한 샹들리에가 걸린 회당"}
  - id: national-palace-of-culture
    name: National Palace of Culture
    nameKo: 국립 문화 궁전
    kind: landmark
    lat: 42.68472
    lng: 23.31889
    visitMinutes: 30
    description: {en: "A socialist giant with fountains and mountain", ko: "분수와 산을 배경으로 한 거대 건물"}
  - id: national-history-museum
    name: National History Museum
    nameKo: 국립 역사 박물관
    kind: museum
    lat: 42.65528
    lng: 23.27083
    visitMinutes: 120
    description: {en: "The Panagyurishte gold treasure", ko: "파나규리슈테 황금 보물"}
  - id: vitosha
    name: Vitosha
    nameKo: 비토샤산
    kind: nature
    lat: 42.56667
    lng: 23.28333
    visitMinutes: 240
    isExcursion: true
    description: {en: "Stone rivers and trails above the city", ko: "도시 바로 뒤의 하이킹 명산"}
  - id: museum-of-socialist-art
    name: Museum of Socialist Art
    nameKo: 사회주의 미술관
    kind: museum
    lat: 42.66605
    lng: 23.35783
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A garden of Lenins and the party's red star", ko: "레닌 동상과 붉은 별을 모은 정원"}
  - id: st-petka-church
    name: St Petka Church
    nameKo: 성 페트카 지하 교회
    kind: church
    lat: 42.69783
    lng: 23.32214
    visitMinutes: 10
    description: {en: "A tiny medieval church in an underpass", ko: "지하도에 남은 작은 중세 교회"}
  - id: borisova-gradina
    name: Borisova Gradina
    nameKo: 보리소바 공원
    kind: park
    lat: 42.68639
    lng: 23.34056
    visitMinutes: 60
    description: {en: "The oldest park, with a lily pond", ko: "연꽃 연못이 있는 오래된 공원"}
  - id: national-art-gallery
    name: National Art Gallery
    nameKo: 국립 미술관
    kind: gallery
    lat: 42.69648
    lng: 23.32679
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Bulgarian art in the former royal palace", ko: "옛 왕궁에서 보는 불가리아 미술"}
  - id: hadjidraganovs-houses
    name: Hadjidraganov's Houses
    nameKo: 하지드라가노프 하우스
    kind: restaurant
    lat: 42.7066
    lng: 23.32258
    visitMinutes: 90
    description: {en: "Grills and folk music in old-style rooms", ko: "민속 음악과 불가리아식 구이"}
  - id: shtastlivetsa
    name: Shtastlivetsa
    nameKo: 슈타스틀리베차
    kind: restaurant
    lat: 42.69331
    lng: 23.32056
    visitMinutes: 75
    description: {en: "A long Bulgarian menu on Vitosha Boulevard", ko: "비토샤 거리의 불가리아 요리"}
  - id: mekitsa-and-coffee
    name: Mekitsa and Coffee
    nameKo: 메키차 앤 커피
    kind: bakery
    lat: 42.6909
    lng: 23.32559
    visitMinutes: 20
    description: {en: "Fried dough with jam or white cheese", ko: "잼이나 치즈를 얹은 튀긴 빵"}
  - id: pod-lipite
    name: Pod Lipite
    nameKo: 포드 리피테
    kind: restaurant
    lat: 42.68181
    lng: 23.33547
    visitMinutes: 90
    description: {en: "A 1926 tavern that has its own farm", ko: "직영 농장 재료를 쓰는 옛 주점"}
  - id: cosmos
    name: Cosmos
    nameKo: 코스모스
    kind: restaurant
    lat: 42.69475
    lng: 23.31895
    visitMinutes: 120
    bookAhead: true
    description: {en: "Bulgarian flavours, taken apart and rebuilt", ko: "불가리아 맛을 새롭게 푼 코스 요리"}
  - id: supa-star
    name: Supa Star
    nameKo: 수파 스타
    kind: restaurant
    lat: 42.69822
    lng: 23.32831
    visitMinutes: 30
    description: {en: "A changing row of soups, tarator included", ko: "요구르트 냉수프도 있는 수프 가게"}
  - id: vitosha-boulevard
    name: Vitosha Boulevard
    nameKo: 비토샤 거리
    kind: shoppingStreet
    lat: 42.69133
    lng: 23.31966
    visitMinutes: 60
    description: {en: "Rose-oil shops and cafés facing the mountain", ko: "장미 화장품 가게가 많은 번화가"}
  - id: womens-market
    name: Women's Market
    nameKo: 여성 시장
    kind: market
    lat: 42.7028
    lng: 23.32058
    visitMinutes: 45
    description: {en: "Peppers, cheese and Troyan pottery", ko: "채소와 전통 도기를 파는 재래시장"}
  - id: antique-and-souvenir-market
    name: Antique and Souvenir Market
    nameKo: 골동품 노점 시장
    kind: market
    lat: 42.69584
    lng: 23.33066
    visitMinutes: 30
    description: {en: "Icons and Soviet relics by the cathedral", ko: "대성당 앞 성화와 옛 소련 물건"}
  - id: serdika-center
    name: Serdika Center
    nameKo: 세르디카 센터
    kind: departmentStore
    lat: 42.69163
    lng: 23.35348
    visitMinutes: 60
    description: {en: "A large mall east of the centre", ko: "도심 동쪽의 대형 쇼핑몰"}
