import android.app.Activity
import android.content.Intent
import android.os.Bundle

class LauncherActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    // Firebase opens a tapped push through the launcher, and expo-notifications reads its extras.
    if (isTaskRoot || intent.hasExtra("google.message_id")) {
      startActivity(Intent(this, MainActivity::class.java).putExtras(intent))
    }
    finish()
  }
}
