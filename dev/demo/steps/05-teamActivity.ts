import { getShopTime, setupDayOffset, type DemoShop } from '../demoShop.ts';
import { runSql } from '../runSql.ts';

const hoursByEventType = { 'shop.created': 8, 'member.joined': 10 };

/** Moves the shop's creation and the team's joining to the day of the set-up. */
export default async function backdateTeamActivity(demo: DemoShop): Promise<void> {
  for (const [type, hour] of Object.entries(hoursByEventType)) {
    await runSql(demo, 'update activities set at = $1 where shop_id = $2 and type = $3', [
      getShopTime(demo, setupDayOffset, hour),
      demo.owner.shop.id,
      type,
    ]);
  }
}
